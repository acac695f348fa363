"""Construction scenes that stand in for site photos."""

from itertools import product

from dev.demo.scenes.canvas import Canvas
from dev.demo.scenes.parts import (
    CONCRETE,
    LUMBER,
    SAFETY_ORANGE,
    SAFETY_YELLOW,
    SHEATHING,
    STEEL,
    create_outdoor_canvas,
    draw_board_stack,
    draw_cone,
    draw_slab,
    draw_stud_corner,
)


def draw_framing() -> Canvas:
    canvas = create_outdoor_canvas()
    draw_slab(canvas)
    draw_stud_corner(canvas, LUMBER, 4.6)
    draw_board_stack(canvas, (-2, 0.6, 0), 5, 3)
    canvas.draw_box((1.6, -2.4, 0), (1.5, 0.8, 0.8), "#D2372C")
    return canvas


def draw_trusses() -> Canvas:
    canvas = create_outdoor_canvas("#9DB27A")
    canvas.draw_shadow((-3.6, -2.6, -1), (8, 6, 5))
    canvas.draw_box((-3.6, -2.6, -1), (8, 6, 4), SHEATHING)
    canvas.draw_box((-3.3, -2.3, 3), (7.4, 5.4, 0), "#6E5233")
    for x, z, height in [(-2.7, 0.6, 1.6), (-0.3, -1, 3.2), (2.1, 0.6, 1.6)]:
        canvas.draw_box((x, 3.4, z), (1.4, 0, height), "#3D3A3A")
    canvas.draw_box((4.4, -0.7, 0.6), (0, 2.2, 1.6), "#3D3A3A")
    for x in (-3.5 + index * 1.3 for index in range(7)):
        canvas.draw_line([(x, -1.3, 4.4), (x, -0.7, 3.1), (x, 0.4, 5.7), (x, 1.5, 3.1), (x, 2.1, 4.4)], "#D7AC6C", 0.11)
        canvas.draw_line([(x, -3, 3.1), (x, 0.4, 5.7), (x, 3.8, 3.1), (x, -3, 3.1)], "#F5D39B", 0.18)
    return canvas


def draw_nailing() -> Canvas:
    canvas = Canvas("#D8DBDF", "#AEB2B8")
    for panel_index in range(6):
        x = -16 + panel_index * 6
        canvas.draw_box((x, 0, -5), (6, 0, 24), "#5E4526")
        canvas.draw_box((x, 0, -4.6), (5.92, 0, 24), (SHEATHING, "#E0B06C")[panel_index % 2])
        for index in range(240):
            strand_x, strand_z = x + 0.1 + index**2 * 0.137 % 5.2, -4.3 + index * 0.098
            canvas.draw_line(
                [(strand_x, 0, strand_z), (strand_x + 0.5, 0, strand_z + index % 5 * 0.12)],
                ("#FFFFFF24", "#6E421A20")[index % 2],
                0.16,
            )
        for offset, spacing in [(0.35, 1), (3, 3), (5.55, 1)]:
            canvas.draw_line([(x + offset, 0, -4.6), (x + offset, 0, 19)], "#2F62B870", 0.04)
            for z in range(-4, 19, spacing):
                canvas.draw_dot((x + offset, 0, z), STEEL, 0.14)
                canvas.draw_dot((x + offset - 0.03, 0, z + 0.01), "#C3CAD2", 0.09)
    canvas.draw_box((0.3, 0, -3.4), (0.9, 0, 13), "#FFD83A")
    for index in range(52):
        tick_z = -3.25 + index / 4
        canvas.draw_line([(0.65 if tick_z % 1 == 0 else 0.95, 0, tick_z), (1.2, 0, tick_z)], "#242424", 0.04)
    canvas.draw_box((0, 0, -4.6), (1.5, 0.9, 1.7), "#D2372C")
    return canvas


def draw_crack() -> Canvas:
    canvas = create_outdoor_canvas("#94795B")
    canvas.draw_box((-10, -0.9, -2), (21, 1.8, 0.5), "#AEB1B4")
    for row_index, column_index in product(range(7), range(9)):
        origin = (-9.5 + column_index * 2.1 + row_index % 2, -0.5, -1.5 + row_index)
        canvas.draw_box(origin, (2.1, 1, 1), "#E8E6E0")
        color = (CONCRETE, "#BBBFC4", "#C2C4C6")[(row_index + column_index * 2) % 3]
        canvas.draw_box((origin[0], -0.5, origin[2] + 0.08), (2.02, 1, 0.92), color)
    steps = [
        (-1.1, 5.5),
        (-1, 4.5),
        (-0.1, 4.55),
        (0, 3.5),
        (0.9, 3.4),
        (1.1, 2.5),
        (1.7, 2),
        (2, 1.5),
        (3, 1.4),
        (3.2, -0.4),
    ]
    canvas.draw_line([(x, 0.5, z) for x, z in steps], "#34373B", 0.11)
    return canvas


def draw_delivery() -> Canvas:
    canvas = create_outdoor_canvas("#A9A49B")
    draw_board_stack(canvas, (-5, -4, 0), 8, 10)
    draw_board_stack(canvas, (-4.4, -1, 0), 8, 6, SHEATHING)
    draw_board_stack(canvas, (-1, 2.6, 0), 4, 1, "#9B7748")
    for layer_index, row_index, column_index in product(range(3), range(2), range(3)):
        x, y, z = -0.95 + column_index * 1.3, 2.6 + row_index, 0.26 + layer_index * 0.46
        canvas.draw_box((x, y, z), (1.22, 0.92, 0.4), "#E9E5DA")
        canvas.draw_box((x + 0.4, y + 0.92, z), (0.4, 0, 0.4), "#D2372C")
    draw_cone(canvas, 5.6, 0.6)
    return canvas


def draw_rebar() -> Canvas:
    canvas = create_outdoor_canvas()
    draw_slab(canvas, LUMBER)
    canvas.draw_box((-4.2, -4.2, 0), (8.4, 8.4, 0), "#55606B")
    for offset in (-3.6 + index * 0.8 for index in range(10)):
        canvas.draw_line([(offset, -4, 0.1), (offset, 4, 0.1)], "#B4633A", 0.09)
        canvas.draw_line([(-4, offset, 0.15), (4, offset, 0.15)], "#CF7E4E", 0.09)
    canvas.draw_box((-4.2, -4.2, 0), (3.2, 8.4, 0.35), CONCRETE)
    for x, y in [(1.2, -2.4), (2, -2.4), (2.8, 1.6)]:
        canvas.draw_box((x, y, 0), (0.25, 0.25, 2.2), "#F1F1EC")
    return canvas


def draw_trench() -> Canvas:
    canvas = Canvas("#C7A87F", "#A9875F")
    canvas.draw_face([(-20, -2.6, 0), (20, -2.6, 0), (20, 2, 0), (-20, 2, 0)], "#4F3B29")
    canvas.draw_box((-20, -2.6, -2.6), (40, 0, 2.6), "#86643F")
    canvas.draw_box((-5, -2.6, -2.6), (7, 0.2, 3.2), "#2F6FB5")
    canvas.draw_line([(-20, -1.5, -2.3), (20, -1.5, -2.3)], "#43A58C", 0.85)
    canvas.draw_line([(-20, -1.5, -2.1), (20, -1.5, -2.1)], "#86D6BF", 0.2)
    canvas.draw_face([(-20, 2, 0), (20, 2, 0), (20, 20, 0), (-20, 20, 0)], "#B4936B")
    for x in (-4.4, 1.2):
        canvas.draw_box((x, -2.4, 0), (0.3, 4.2, 0.3), SAFETY_YELLOW)
    canvas.draw_box((-5, 1.8, 0), (7, 0.2, 0.6), "#2F6FB5")
    for x, y in product((-8, -4, 0, 4), (-4.6, 4.6)):
        draw_cone(canvas, x, y)
    return canvas


def draw_guardrail() -> Canvas:
    canvas = create_outdoor_canvas("#9DB27A")
    for x, y in [(3.5, -4.3), (-4.3, 3.5), (3.5, 3.5)]:
        canvas.draw_box((x, y, -9), (0.8, 0.8, 8.5), CONCRETE)
    canvas.draw_box((-4.5, -4.5, -0.5), (9, 9, 0.5), CONCRETE)
    for offset in (-4.3 + index * 2.1 for index in range(5)):
        canvas.draw_box((offset, -4.4, 0), (0.2, 0.2, 3), SAFETY_ORANGE)
        canvas.draw_box((-4.4, offset, 0), (0.2, 0.2, 3), SAFETY_ORANGE)
    for z in (0, 1.3, 2.5):
        canvas.draw_box((-4.2, -4.2, z), (8.6, 0.12, 0.36), SAFETY_YELLOW)
        canvas.draw_box((-4.2, -4.1, z), (0.12, 8.5, 0.36), SAFETY_YELLOW)
    canvas.draw_box((-1.2, -1.2, 0), (3, 3, 0.12), SHEATHING)
    canvas.draw_line([(-0.8, -0.2, 0.12), (1.4, 0.8, 0.12)], SAFETY_ORANGE, 0.16)
    canvas.draw_line([(-0.2, 1.4, 0.12), (0.8, -0.8, 0.12)], SAFETY_ORANGE, 0.16)
    draw_cone(canvas, 2.8, -1.6)
    draw_cone(canvas, -1.6, 2.8)
    return canvas


def draw_drywall() -> Canvas:
    canvas = Canvas("#56657A", "#2F3A49")
    draw_slab(canvas, SHEATHING)
    canvas.draw_box((-4.4, -4.4, 0), (8.8, 0.1, 5), "#F5A9B8")
    canvas.draw_box((-4.4, -4.3, 0), (0.1, 8.7, 5), "#FFBBC8")
    draw_stud_corner(canvas, LUMBER, 5)
    for x, z in [(-4, 0), (0.2, 0), (-4, 2.6)]:
        canvas.draw_box((x, -4.04, z), (4.15, 0.1, 2.55), "#F7F7F3")
        for column_index, row_index in product(range(4), range(3)):
            canvas.draw_dot((x + 0.5 + column_index * 1.05, -3.94, z + 0.4 + row_index * 0.9), "#FFFFFF", 0.12)
    canvas.draw_shadow((-1.4, 0.6, 0), (4.2, 2.5, 0.7))
    for index in range(4):
        canvas.draw_box((-1.4, 0.6, index * 0.17), (4.2, 2.5, 0.13), "#E4E5E2")
    canvas.draw_box((2.4, -2.2, 0), (0.8, 0.8, 1), SAFETY_ORANGE)
    return canvas


def draw_crane() -> Canvas:
    canvas = create_outdoor_canvas("#B3A58D")
    canvas.draw_shadow((0, -2.5, -0.5), (5, 5, 4))
    for floor_index in range(3):
        z = -0.5 + floor_index * 1.7
        canvas.draw_box((0, -2.5, z), (5, 5, 0.25), CONCRETE)
        for x, y in product((0.1, 2.35, 4.6), (-2.4, -0.15, 2.1)):
            canvas.draw_box((x, y, z + 0.25), (0.28, 0.28, 1.45), "#B8492F")
    canvas.draw_box((-2.4, 2.3, -1.6), (2, 1.4, 0.6), CONCRETE)
    for x in (-1.8, -1):
        canvas.draw_line([(x, 3, -1), (x, 3, 8.3), (-1.4, 3, 10)], SAFETY_YELLOW, 0.14)
    canvas.draw_line([(-1.8 + index % 2 * 0.8, 3, -1 + index * 0.62) for index in range(16)], SAFETY_YELLOW, 0.08)
    canvas.draw_line([(-3, 4.4, 8.3), (-1.4, 3, 10), (3, -0.8, 8.9)], STEEL, 0.05)
    canvas.draw_line([(-3, 4.4, 8.3), (4, -1.7, 9)], SAFETY_YELLOW, 0.32)
    canvas.draw_box((-3.2, 3.9, 7.3), (0.7, 0.7, 0.8), STEEL)
    canvas.draw_line([(2.2, -0.1, 8.7), (2.2, -0.1, 7)], STEEL, 0.06)
    canvas.draw_box((0.6, -0.25, 6.7), (3.2, 0.3, 0.3), "#B8492F")
    return canvas


SCENES = {
    "crack": draw_crack,
    "crane": draw_crane,
    "delivery": draw_delivery,
    "drywall": draw_drywall,
    "framing": draw_framing,
    "guardrail": draw_guardrail,
    "nailing": draw_nailing,
    "rebar": draw_rebar,
    "trench": draw_trench,
    "trusses": draw_trusses,
}
