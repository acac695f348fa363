from collections.abc import AsyncIterator
from uuid import UUID

from asgiref.sync import sync_to_async
from django.core.files import File
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

from accounts.models import User
from exports.formats.registry import get_content_type
from exports.services.exports import get_built_export


def create_file_response(*, actor: User, export_id: UUID) -> StreamingHttpResponse:
    export = get_built_export(actor=actor, export_id=export_id)
    headers = {
        "Content-Disposition": content_disposition_header(as_attachment=True, filename=export.file_name),
        "Content-Length": export.file.size,
        "Content-Type": get_content_type(export),
    }
    return StreamingHttpResponse(_iterate_chunks(export.file.open("rb")), headers=headers)


async def _iterate_chunks(file: File) -> AsyncIterator[bytes]:
    """Under ASGI, `FileResponse` would read the whole file into memory first."""
    with file:
        while chunk := await sync_to_async(file.read)(File.DEFAULT_CHUNK_SIZE):
            yield chunk
