from itertools import groupby

from exports.ledger.rows import Line
from exports.pay_minutes import PayMinutes


def list_net_lines(lines: list[Line]) -> list[Line]:
    """Cancel added minutes against removed ones, within each day and then across days. `lines` are in date order.

    Otherwise time that only moved to another project or day would be paid again by a format with no negative rows.
    """
    daily_lines = [
        line for _, day_lines in groupby(lines, lambda line: line.day) for line in _cancel_minutes(list(day_lines))
    ]
    return _cancel_minutes(daily_lines)


def _cancel_minutes(lines: list[Line]) -> list[Line]:
    columns = [_distribute_sum(column) for column in zip(*(line.minutes for line in lines), strict=True)]
    return [line._replace(minutes=PayMinutes(*minutes)) for line, *minutes in zip(lines, *columns, strict=True)]


def _distribute_sum(values: tuple[int, ...]) -> list[int]:
    """Return values with the same sum and one sign: (-480, 510) becomes [0, 30]."""
    remainder = sum(values)
    shares = []
    for value in values:
        share = min(max(value, 0), remainder) if remainder > 0 else max(min(value, 0), remainder)
        shares.append(share)
        remainder -= share
    return shares
