from uuid import UUID

from django import template

from nail_reports.formatting import format_item_title, format_spacing
from photos.models import Photo

register = template.Library()

register.filter("item_title", format_item_title)
register.filter("spacing", format_spacing)


@register.filter
def select_photos(photos_by_id: dict[UUID, Photo], photo_ids: list[UUID]) -> list[Photo]:
    return [photos_by_id[photo_id] for photo_id in photo_ids if photo_id in photos_by_id]
