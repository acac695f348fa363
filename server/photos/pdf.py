from datetime import tzinfo

from django.utils.translation import gettext as _

from common import pdf
from photos.models import Photo
from photos.services.files import Variant, read_image


def load_captioned_photo(photo: Photo, *, title: str, time_zone: tzinfo) -> pdf.CaptionedPhoto:
    caption = _("Imported %(time)s") if photo.is_imported else _("Taken %(time)s")
    return pdf.CaptionedPhoto(
        jpeg=read_image(photo, Variant.DISPLAY) if photo.original else None,
        title=title,
        caption=caption % {"time": pdf.format_timestamp(photo.taken_at, time_zone)},
    )
