from uuid import UUID

from django.contrib import messages
from django.db.models import Q
from django.http import HttpRequest, HttpResponse, StreamingHttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.cache import patch_cache_control
from django.utils.http import content_disposition_header

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.errors import describe_error
from backoffice.pagination import get_page
from backoffice.photos.archive import build_file_stem, list_archive_photos, stream_archive
from backoffice.photos.forms import PhotoFilterForm
from common.errors import InvalidInputError
from photos.models import Photo
from photos.services.files import Variant
from photos.views import create_image_response

PAGE_SIZE = 60
IMAGE_MAX_AGE_S = 3600


@office_view
def list_photos(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    filter_form = PhotoFilterForm(request.GET, actor=actor)
    page = get_page(request, filter_form.filter_photos(actor), PAGE_SIZE)
    return render(request, "photos/index.html", {"filter_form": filter_form, "page": page})


@office_view
def show_photo(request: HttpRequest, photo_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    photo = Photo.objects.select_related("project", "user", "annotated_by").get_for_user(actor, photo_id)
    photos = PhotoFilterForm(request.GET, actor=actor).filter_photos(actor)
    is_newer = Q(taken_at__gt=photo.taken_at) | Q(id__gt=photo.id)
    is_older = Q(taken_at__lt=photo.taken_at) | Q(id__lt=photo.id)
    context = {
        "photo": photo,
        "file_stem": build_file_stem(photo, actor.get_company().zone_info),
        "newer_photo": photos.filter(is_newer, taken_at__gte=photo.taken_at).last(),
        "older_photo": photos.filter(is_older, taken_at__lte=photo.taken_at).first(),
    }
    return render(request, "photos/detail.html", context)


@office_view
def download_image(request: HttpRequest, photo_id: UUID, variant: Variant) -> HttpResponse:
    response = create_image_response(actor=get_actor(request), photo_id=photo_id, variant=variant)
    # Pages add `image_version` to the URL, so a cached image is never stale.
    patch_cache_control(response, private=True, max_age=IMAGE_MAX_AGE_S)
    return response


@office_view
def download_archive(request: HttpRequest) -> HttpResponse | StreamingHttpResponse:
    actor = get_actor(request)
    company = actor.get_company()
    try:
        photos = list_archive_photos(PhotoFilterForm(request.GET, actor=actor).filter_photos(actor))
    except InvalidInputError as error:
        messages.error(request, describe_error(error.code))
        return redirect(reverse("photos:index", query=request.GET))

    disposition = content_disposition_header(as_attachment=True, filename=f"photos-{company.get_today()}.zip")
    chunks = stream_archive(photos, company.zone_info)
    return StreamingHttpResponse(chunks, content_type="application/zip", headers={"Content-Disposition": disposition})
