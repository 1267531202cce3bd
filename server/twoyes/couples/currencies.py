"""Currency codes, names and exponents, from the CLDR data in Babel."""

from functools import cache

from babel import Locale, numbers

LOCALE = Locale("en")
# With two decimals, the maximum amount would be too low for ordinary purchases in these.
WHOLE_UNIT_CURRENCIES = {"COP", "IDR", "UZS"}


@cache
def list_currency_codes() -> tuple[str, ...]:
    """Return the ISO 4217 codes of all currencies that are legal tender, sorted by name."""
    codes = {
        code
        for territory in LOCALE.territories
        for code in numbers.get_territory_currencies(str(territory))
    }
    return tuple(sorted(codes, key=lambda code: get_currency_name(code).casefold()))


def get_currency_name(code: str) -> str:
    return numbers.get_currency_name(code, locale=LOCALE)


def get_currency_exponent(code: str) -> int:
    """Return the number of decimal places of the currency's minor unit."""
    return 0 if code in WHOLE_UNIT_CURRENCIES else numbers.get_currency_precision(code)
