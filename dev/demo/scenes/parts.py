from dev.demo.scenes.canvas import Canvas, Point

LUMBER = "#E9BE7E"
SHEATHING = "#D3A05C"
CONCRETE = "#C9CCD0"
STEEL = "#4A525C"
SAFETY_YELLOW = "#F6BE1A"
SAFETY_ORANGE = "#F2701D"
STUD_WIDTH = 0.2


def create_outdoor_canvas(ground_color: str = "#B99A74") -> Canvas:
    canvas = Canvas("#6FB4EA", "#FFFFFF")
    for x, z, radius in [
        (-6, 6.6, 0.7),
        (-5.2, 7.3, 1),
        (-4, 7.6, 0.7),
        (6, 11.6, 0.6),
        (6.9, 12.3, 0.85),
        (7.9, 12.5, 0.55),
    ]:
        canvas.draw_dot((x, 0, z - 0.9), "#F6FBFF", radius)
    for index in range(-8, 9):
        canvas.draw_dot((index - 5.4, -index - 5.4, 0.1), ("#6FA36B", "#5C9460")[index % 2], 0.9 + index * 7 % 3 * 0.25)
    canvas.draw_face([(-14, 3, 0), (3, -14, 0), (17, 0, 0), (0, 17, 0)], ground_color)
    return canvas


def draw_slab(canvas: Canvas, color: str = CONCRETE) -> None:
    canvas.draw_shadow((-4.5, -4.5, -0.5), (9, 9, 1))
    canvas.draw_box((-4.5, -4.5, -0.5), (9, 9, 0.5), color)


def draw_stud_corner(canvas: Canvas, color: str, height: float) -> None:
    """Draw two stud walls along the slab's far edges."""
    for z in (0, height):
        canvas.draw_box((-4.4, -4.4, z), (8.8, 0.36, STUD_WIDTH), color)
        canvas.draw_box((-4.4, -4.04, z), (0.36, 8.44, STUD_WIDTH), color)
        if z == 0:
            for offset in (-4.4 + index * 1.075 for index in range(9)):
                canvas.draw_box((offset, -4.4, STUD_WIDTH), (STUD_WIDTH, 0.36, height - STUD_WIDTH), color)
                canvas.draw_box((-4.4, offset, STUD_WIDTH), (0.36, STUD_WIDTH, height - STUD_WIDTH), color)


def draw_board_stack(canvas: Canvas, origin: Point, length: float, layer_count: int, color: str = LUMBER) -> None:
    x, y, z = origin
    canvas.draw_shadow(origin, (length, 2, layer_count * 0.26))
    for layer_index in range(layer_count):
        for board_index in range(4):
            board_length = length - (layer_index * 5 + board_index * 3) % 4 * 0.08
            canvas.draw_box((x, y + board_index * 0.5, z + layer_index * 0.26), (board_length, 0.45, 0.22), color)


def draw_cone(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_box((x - 0.45, y - 0.45, 0), (0.9, 0.9, 0.1), STEEL)
    for z, color in [(0.1, SAFETY_ORANGE), (0.6, "#FFFFFF"), (0.9, SAFETY_ORANGE)]:
        radius = (1.6 - z) * 0.22
        near_corner = (x + radius, y + radius, z)
        canvas.draw_face([(x - radius, y + radius, z), near_corner, (x, y, 1.6)], color)
        canvas.draw_face([(x + radius, y - radius, z), near_corner, (x, y, 1.6)], color, 0.82)
