"""A signature's geometry. Vectors fit in one sync item with the snapshot."""

from io import BytesIO

from PIL import Image, ImageDraw

from common.errors import InvalidFieldError

Strokes = list[list[list[int]]]

MIN_STROKE_EXTENT = 20
PEN_WIDTH = 3
PNG_EDGE_PX = 1200


def validate_strokes(strokes: Strokes) -> None:
    if not strokes:
        raise InvalidFieldError("strokes", "signature_required", "strokes is empty")
    if all(max(measure_strokes([stroke])) < MIN_STROKE_EXTENT for stroke in strokes):
        raise InvalidFieldError("strokes", "signature_too_small", f"No stroke spans {MIN_STROKE_EXTENT} points")


def measure_strokes(strokes: Strokes) -> tuple[int, int]:
    """Return the width and height of the bounding box."""
    xs, ys = _list_coordinates(strokes)
    return max(xs) - min(xs), max(ys) - min(ys)


def translate_to_origin(strokes: Strokes) -> Strokes:
    left, top = map(min, _list_coordinates(strokes))
    return [[[x - left, y - top] for x, y in stroke] for stroke in strokes]


def render_signature_svg(strokes: Strokes) -> str:
    """Return an SVG document of stored `strokes`, whose bounding box starts at the origin."""
    width, height = measure_strokes(strokes)
    view_box = f"{-PEN_WIDTH} {-PEN_WIDTH} {width + 2 * PEN_WIDTH} {height + 2 * PEN_WIDTH}"
    # Each line repeats its first point, so that a dot is drawn.
    path = "".join("M{:d} {:d}".format(*stroke[0]) + "".join(f"L{x:d} {y:d}" for x, y in stroke) for stroke in strokes)
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{view_box}"><path d="{path}" fill="none" stroke="#242424" '
        f'stroke-width="{PEN_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>'
    )


def render_signature_png(strokes: Strokes) -> bytes:
    width, height = (length + 2 * PEN_WIDTH for length in measure_strokes(strokes))
    scale = PNG_EDGE_PX / max(width, height)
    image = Image.new("L", (round(width * scale), round(height * scale)), "white")
    drawing = ImageDraw.Draw(image)
    for stroke in strokes:
        points = [((x + PEN_WIDTH) * scale, (y + PEN_WIDTH) * scale) for x, y in stroke]
        drawing.line(points, "black", round(PEN_WIDTH * scale))
        for point in points:
            drawing.circle(point, PEN_WIDTH * scale / 2, "black")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _list_coordinates(strokes: Strokes) -> tuple[list[int], list[int]]:
    points = [point for stroke in strokes for point in stroke]
    return [x for x, _ in points], [y for _, y in points]
