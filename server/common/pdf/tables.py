from collections.abc import Sequence
from typing import NamedTuple, TypeAlias

from reportlab.platypus import Flowable, KeepTogether, Table

from common.pdf.styles import ALL_CELLS, CONTENT_WIDTH, DIVIDER_COLOR, FILL_COLOR, GAP, PRIMARY_COLOR, TextColor
from common.pdf.text import create_caption, create_text

Cell: TypeAlias = str | Flowable | list[Flowable]


class Column(NamedTuple):
    title: str
    # The column's share of the width, relative to the other columns.
    weight: float = 1
    is_right_aligned: bool = False


def create_table(columns: Sequence[Column], rows: Sequence[Sequence[Cell]]) -> Table:
    """Return a full-width table that continues over pages and repeats its header row."""
    header_row = [
        create_text(title, size=8.5, color=TextColor.INVERSE, is_bold=True, is_right_aligned=is_right_aligned)
        for title, _weight, is_right_aligned in columns
    ]
    body_rows = [
        [
            create_text(cell, is_right_aligned=column.is_right_aligned) if isinstance(cell, str) else cell
            for column, cell in zip(columns, row, strict=True)
        ]
        for row in rows
    ]
    total_weight = sum(column.weight for column in columns)
    return Table(
        [header_row, *body_rows],
        colWidths=[CONTENT_WIDTH * column.weight / total_weight for column in columns],
        repeatRows=1,
        splitInRow=1,
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), PRIMARY_COLOR),
            ("LINEBELOW", *ALL_CELLS, 0.5, DIVIDER_COLOR),
            ("VALIGN", *ALL_CELLS, "TOP"),
            ("TOPPADDING", *ALL_CELLS, 4),
            ("BOTTOMPADDING", *ALL_CELLS, 4),
        ],
    )


def create_field_grid(fields: Sequence[tuple[str, str | Flowable]], *, column_count: int = 3) -> Table:
    """Return a shaded panel of labels and values. A field whose value is empty is omitted."""
    cells = [
        [create_caption(label), create_text(value) if isinstance(value, str) else value]
        for label, value in fields
        if value
    ]
    return Table(
        split_into_rows(cells, column_count),
        colWidths=CONTENT_WIDTH / column_count,
        cornerRadii=[6] * 4,
        splitInRow=1,
        style=[
            ("BACKGROUND", *ALL_CELLS, FILL_COLOR),
            ("VALIGN", *ALL_CELLS, "TOP"),
            ("LEFTPADDING", *ALL_CELLS, GAP),
            ("TOPPADDING", (0, 0), (-1, 0), 10),
            ("BOTTOMPADDING", (0, -1), (-1, -1), 10),
        ],
    )


def create_totals(subtotals: Sequence[tuple[str, str]], total: tuple[str, str]) -> Flowable:
    """Return labels and amounts at the right margin, with `total` in bold beneath a line."""
    rows = [[create_text(label), create_text(amount, is_right_aligned=True)] for label, amount in subtotals]
    total_label, total_amount = total
    total_row = [
        create_text(total_label, size=12, is_bold=True),
        create_text(total_amount, size=12, is_bold=True, is_right_aligned=True),
    ]
    table = Table(
        [*rows, total_row],
        colWidths=[CONTENT_WIDTH * 0.35, CONTENT_WIDTH * 0.22],
        hAlign="RIGHT",
        spaceBefore=GAP,
        style=[("VALIGN", *ALL_CELLS, "TOP"), ("LINEABOVE", (0, -1), (-1, -1), 1, PRIMARY_COLOR)],
    )
    return KeepTogether(table)


def split_into_rows(cells: Sequence[Cell], column_count: int) -> list[list[Cell]]:
    """Return rows of `column_count` cells, the last one padded with empty cells."""
    padded_cells = [*cells, *[""] * (-len(cells) % column_count)]
    return [padded_cells[index : index + column_count] for index in range(0, len(padded_cells), column_count)]
