"""An isometric drawing surface. x runs to the lower right, y to the lower left, and z up."""

from PIL import Image, ImageColor, ImageDraw, ImageOps

Point = tuple[float, float, float]

WIDTH_PX, HEIGHT_PX = 1280, 960
# Pillow does not antialias, so the scene is drawn larger and reduced.
SUPERSAMPLING = 2
UNIT_PX = 54 * SUPERSAMPLING


def shade_color(color: str, brightness: float) -> tuple[int, ...]:
    return tuple(min(255, round(channel * brightness)) for channel in ImageColor.getrgb(color))


class Canvas:
    """Has no depth buffer, so a scene draws from back to front."""

    def __init__(self, top_color: str, bottom_color: str) -> None:
        gradient = Image.linear_gradient("L").resize((WIDTH_PX * SUPERSAMPLING, HEIGHT_PX * SUPERSAMPLING))
        self.image = ImageOps.colorize(gradient, top_color, bottom_color)
        self.drawing = ImageDraw.Draw(self.image, "RGBA")

    def project_point(self, point: Point) -> tuple[float, float]:
        x, y, z = point
        return (
            self.image.width / 2 + (x - y) * 0.866 * UNIT_PX,
            self.image.height * 0.6 + ((x + y) / 2 - z) * UNIT_PX,
        )

    def draw_face(self, points: list[Point], color: str, brightness: float = 1) -> None:
        self.drawing.polygon([self.project_point(point) for point in points], shade_color(color, brightness))

    def draw_line(self, points: list[Point], color: str, width: float) -> None:
        self.drawing.line([self.project_point(point) for point in points], color, round(width * UNIT_PX), "curve")

    def draw_dot(self, center: Point, color: str, radius: float) -> None:
        self.drawing.circle(self.project_point(center), radius * UNIT_PX, color)

    def draw_box(self, origin: Point, size: Point, color: str) -> None:
        x0, y0, z0 = origin
        x1, y1, z1 = x0 + size[0], y0 + size[1], z0 + size[2]
        self.draw_face([(x0, y1, z0), (x1, y1, z0), (x1, y1, z1), (x0, y1, z1)], color, 0.92)
        self.draw_face([(x1, y0, z0), (x1, y1, z0), (x1, y1, z1), (x1, y0, z1)], color, 0.72)
        self.draw_face([(x0, y0, z1), (x1, y0, z1), (x1, y1, z1), (x0, y1, z1)], color, 1.08)

    def draw_shadow(self, origin: Point, size: Point) -> None:
        """Draw the shadow that a box casts on the plane it stands on."""
        x0, y0, z = origin
        x1, y1 = x0 + size[0] + size[2] * 0.6, y0 + size[1]
        self.draw_face([(x0, y0, z), (x1, y0, z), (x1, y1, z), (x0, y1, z)], "#00000030")

    def render_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING)
