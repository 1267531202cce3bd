"""Title search, which ignores case and accents."""

import unicodedata

# Unicode does not decompose these letters into a base letter and an accent.
BASE_LETTERS = str.maketrans("øłđħ\N{LATIN SMALL LETTER DOTLESS I}", "oldhi")


def normalize_search_text(text: str) -> str:
    """Return `text` without case and accents: "Écran" becomes "ecran"."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(BASE_LETTERS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))
