import os
from datetime import datetime, timedelta
from functools import cache
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import time_machine
from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from accounts.models import User
from dev.demo.company import DemoCompany, read_json
from dev.demo.phone import DemoPhone
from dev.demo.scenes.drawings import SCENES
from photos.images import JPEG_QUALITY
from photos.models import Photo
from photos.services.files import Variant, read_image, store_annotated_image, store_original
from photos.services.records import create_photo, update_photo
from projects.models import Project

PHOTO_DIRECTORY = os.environ.get("DEMO_PHOTO_DIRECTORY")


def seed_photos(demo: DemoCompany) -> None:
    for row in read_json("demo/photos.json"):
        photo = create_demo_photo(
            user=demo.users_by_first_name[row["author"]],
            project=demo.projects_by_code[row["project"]],
            taken_at=demo.now - timedelta(hours=row["hoursAgo"]),
            scene=row["scene"],
            category=row["category"],
            note=row["note"],
        )
        if "box" in row and not PHOTO_DIRECTORY:
            _add_rectangle(photo, *row["box"])


def create_demo_photo(
    *, user: User, project: Project, taken_at: datetime, scene: str, category: str = "progress", note: str = ""
) -> Photo:
    fix = DemoPhone(user).create_fix(project)
    with time_machine.travel(taken_at.timestamp()):
        photo = create_photo(
            actor=user,
            photo_id=uuid4(),
            project_id=project.id,
            category=category,
            taken_at=taken_at,
            note=note,
            lat=fix["lat"],
            lng=fix["lng"],
        )
        return store_original(actor=user, photo_id=photo.id, file=ContentFile(_load_scene(scene)))


@cache
def _load_scene(scene: str) -> bytes:
    """Return the drawing of `scene`, or one of the images in `PHOTO_DIRECTORY` if that is set."""
    if not PHOTO_DIRECTORY:
        return _encode_jpeg(SCENES[scene]().render_image())
    paths = sorted(
        path for path in Path(PHOTO_DIRECTORY).rglob("*") if path.suffix.lower() in (".jpg", ".jpeg", ".png")
    )
    if not paths:
        raise FileNotFoundError(f"DEMO_PHOTO_DIRECTORY={PHOTO_DIRECTORY} has no JPEG or PNG file")
    return paths[list(SCENES).index(scene) % len(paths)].read_bytes()


def _add_rectangle(photo: Photo, left: int, top: int, right: int, bottom: int) -> None:
    annotation_id = uuid4()
    shape = {"type": "rectangle", "color": "red", "points": [{"x": left, "y": top}, {"x": right, "y": bottom}]}
    update_photo(actor=photo.user, photo_id=photo.id, annotation={"id": annotation_id, "shapes": [shape]})

    image = Image.open(BytesIO(read_image(photo, Variant.ORIGINAL)))
    ImageDraw.Draw(image).rounded_rectangle((left, top, right, bottom), radius=8, outline="#FF3B30", width=13)
    file = ContentFile(_encode_jpeg(image))
    store_annotated_image(actor=photo.user, photo_id=photo.id, annotation_id=annotation_id, file=file)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
