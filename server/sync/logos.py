"""Logo files, stored per account under the SHA-256 of their bytes."""

import hashlib
from io import BytesIO
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image
from rest_framework.exceptions import NotFound, ValidationError

from accounts.models import Account
from accounts.services import lock_account

LOGO_ROOT = "logos"
MAX_LOGO_BYTES = 5 * 1024 * 1024
MAX_WIDTH_PIXELS = 600
# Bounds the memory that decoding takes.
MAX_PIXEL_COUNT = 16_000_000
MAX_LOGO_COUNT = 500

MIME_TYPES_BY_FORMAT = {"PNG": "image/png", "JPEG": "image/jpeg"}


def get_logo_directory(account_id: UUID) -> str:
    return f"{LOGO_ROOT}/{account_id}"


def get_logo_path(account_id: UUID, logo_hash: str) -> str:
    return f"{get_logo_directory(account_id)}/{logo_hash}"


def detect_mime_type(content: bytes) -> str:
    """Decodes the whole image. Raises ValidationError unless it is a PNG or JPEG that fits."""
    try:
        with Image.open(BytesIO(content), formats=list(MIME_TYPES_BY_FORMAT)) as image:
            if image.width > MAX_WIDTH_PIXELS or image.width * image.height > MAX_PIXEL_COUNT:
                raise ValidationError(
                    f"The image of {image.width}x{image.height} pixels is too large.",
                    code="logo_too_large",
                )
            image.load()
            # Pillow names a JPEG with several frames MPO.
            return MIME_TYPES_BY_FORMAT["PNG" if image.format == "PNG" else "JPEG"]
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ValidationError("Not a valid PNG or JPEG file.", code="logo_invalid") from error


def store_logo(account: Account, logo_hash: str, content: bytes) -> None:
    if len(content) > MAX_LOGO_BYTES:
        raise ValidationError(f"The file exceeds {MAX_LOGO_BYTES} bytes.", code="logo_too_large")
    if hashlib.sha256(content).hexdigest() != logo_hash:
        raise ValidationError("The file's SHA-256 differs from hash.", code="logo_hash_mismatch")
    mime_type = detect_mime_type(content)
    path = get_logo_path(account.id, logo_hash)

    # The lock keeps an upload from leaving a file behind an account deletion.
    with transaction.atomic():
        account = lock_account(account)
        _, is_new = account.logos.get_or_create(hash=logo_hash, defaults={"mime_type": mime_type})
        if is_new and account.logos.count() > MAX_LOGO_COUNT:
            raise ValidationError(
                f"The account already has {MAX_LOGO_COUNT} logos.", code="logo_limit_reached"
            )
        if is_new or not default_storage.exists(path):
            default_storage.save(path, ContentFile(content))


def read_logo(account: Account, logo_hash: str) -> dict[str, Any]:
    logo = account.logos.filter(hash=logo_hash).first()
    path = get_logo_path(account.id, logo_hash)
    if logo is None or not default_storage.exists(path):
        raise NotFound
    with default_storage.open(path) as file:
        return {"hash": logo.hash, "mime_type": logo.mime_type, "content": file.read()}


def delete_logo_files(account_id: UUID) -> None:
    directory = get_logo_directory(account_id)
    if not default_storage.exists(directory):
        return
    _, logo_hashes = default_storage.listdir(directory)
    for logo_hash in logo_hashes:
        default_storage.delete(get_logo_path(account_id, logo_hash))
    default_storage.delete(directory)
