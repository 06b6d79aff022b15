"""Reads dates of birth. Whether the month or the day comes first is decided once per file."""

import re
from collections.abc import Iterable
from datetime import date

from dateutil.parser import parserinfo

from curbnote.imports.problems import RowError
from curbnote.imports.schemas import DateOrder

MAX_AGE_YEARS = 125
# Up to this age, a two-digit year fits a child and a centenarian alike.
MAX_AMBIGUOUS_AGE_YEARS = 10
# One such date in a US agency's file is as likely to be a typing error.
MIN_DAY_FIRST_EVIDENCE_COUNT = 2

TIME_OF_DAY = re.compile(r"(?:t|\s|\sat\s)\d{1,2}:\d\d.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")
COMPACT_YEAR_FIRST = re.compile(r"^((?:19|20)\d\d)([01]\d)([0-3]\d)$")
COMPACT_YEAR_LAST = re.compile(r"^(\d\d)(\d\d)((?:19|20)\d\d)$")
NAMES = parserinfo()


def split_date(text: str) -> list[str]:
    """Return the numbers and words of a date, without weekday and time of day."""
    text = ORDINAL_SUFFIX.sub("", TIME_OF_DAY.sub("", text.lower()))
    text = COMPACT_YEAR_LAST.sub(r"\1 \2 \3", COMPACT_YEAR_FIRST.sub(r"\1 \2 \3", text))
    parts = re.findall(r"[0-9]{1,8}|[^\W0-9_]+", text)
    return [part for part in parts if part != "of" and NAMES.weekday(part) is None]


def read_leading_pair(text: str) -> tuple[int, int] | None:
    """The first two numbers of a numeric date that ends in its year."""
    match = re.fullmatch(r"([0-9]{1,2}) ([0-9]{1,2}) [0-9]{2,4}", " ".join(split_date(text)))
    return (int(match[1]), int(match[2])) if match else None


def find_ambiguous_date(texts: Iterable[str]) -> str | None:
    for text in texts:
        pair = read_leading_pair(text)
        if pair and pair[0] != pair[1] and min(pair) >= 1 and max(pair) <= 12:
            return text
    return None


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """The order of the dates that can be read in one order only, if they all agree."""
    pairs = list(filter(None, map(read_leading_pair, texts)))
    month_first_count = sum(first <= 12 < second <= 31 for first, second in pairs)
    day_first_count = sum(second <= 12 < first <= 31 for first, second in pairs)
    if month_first_count and not day_first_count:
        return "month_first"
    if day_first_count >= MIN_DAY_FIRST_EVIDENCE_COUNT and not month_first_count:
        return "day_first"
    return None


def order_parts(parts: list[str], order: DateOrder | None) -> tuple[str, str, str]:
    """Return year, month and day. With no `order`, the file has no ambiguous date."""
    first, second, third = parts
    if len(first) == 4 and first.isdigit():
        return first, second, third
    is_day_first = first.isdigit() and (
        second.isalpha() or order == "day_first" or (order is None and int(first) > 12)
    )
    return (third, second, first) if is_day_first else (third, first, second)


def expand_year(text: str, today: date) -> int:
    if len(text) == 4:
        return int(text)
    years_ago = (today.year - int(text)) % 100
    if years_ago <= MAX_AMBIGUOUS_AGE_YEARS:
        raise RowError("year_ambiguous", "dob")
    return today.year - years_ago


def parse_birth_date(text: str, order: DateOrder | None, today: date) -> date:
    # 30441 is a spreadsheet's number for May 5, 1983, and also 3/04/41 without its slashes.
    if re.fullmatch(r"[0-9]{5}(\.[0-9]+)?", text):
        raise RowError("date_serial", "dob")
    parts = split_date(text)
    if len(parts) != 3 or not "".join(parts).isascii():
        raise RowError("date_unreadable", "dob")
    year, month_text, day = order_parts(parts, order)
    month = int(month_text) if month_text.isdigit() else NAMES.month(month_text)
    if month is None or not (year + day).isdigit() or len(year) not in (2, 4):
        raise RowError("date_unreadable", "dob")
    try:
        birth_date = date(expand_year(year, today), month, int(day))
    except ValueError:
        raise RowError("date_impossible", "dob") from None
    if birth_date > today:
        raise RowError("date_future", "dob")
    if today.year - birth_date.year > MAX_AGE_YEARS:
        raise RowError("date_too_old", "dob")
    return birth_date
