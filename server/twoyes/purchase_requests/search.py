"""Title search, which ignores case and accents."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, null
from sqlalchemy.dialects.postgresql import ARRAY

# Unicode does not decompose these letters into a base letter and an accent.
BASE_LETTERS = str.maketrans("øłđħ\N{LATIN SMALL LETTER DOTLESS I}", "oldhi")
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}")


def normalize_search_text(text: str) -> str:
    """Return `text` without case and accents: "Écran" becomes "ecran"."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(BASE_LETTERS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_search_condition(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Return the condition that the normalized text in `column` contains `search`.

    The search index holds each title's trigrams and its single characters. A term without three
    letters or digits in a row, such as "%" or "TV", can only be looked up by its characters.
    """
    term = normalize_search_text(search)
    if TRIGRAM_PATTERN.search(term):
        return column.contains(term, autoescape=True)
    characters = func.string_to_array(column, null(), type_=ARRAY(Text))
    return characters.contains(list(term)) & (func.strpos(column, term) > 0)
