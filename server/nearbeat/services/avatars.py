"""Profile pictures."""

import struct
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import delete

from nearbeat.clock import get_current_time
from nearbeat.errors import NotFoundError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.models.users import Avatar
from nearbeat.schemas.profiles import Profile
from nearbeat.services import profiles, users, visibility

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
AVATAR_SIZE = (320, 320)


def encode_avatar(upload: bytes) -> bytes:
    """Re-encode `upload` as a small, upright, square JPEG without metadata."""
    too_large = UnprocessableError("image_too_large", "image exceeds 10 MB or 50 megapixels.")
    if len(upload) > MAX_UPLOAD_BYTES:
        raise too_large
    try:
        with Image.open(BytesIO(upload), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large
            image.draft("RGB", AVATAR_SIZE)
            ImageOps.exif_transpose(image, in_place=True)
            square = ImageOps.fit(image.convert("RGBA"), AVATAR_SIZE)
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise UnprocessableError("image_invalid", "image is not a JPEG or PNG file.") from error

    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square)
    output = BytesIO()
    avatar.save(output, "JPEG", quality=85)
    return output.getvalue()


def set_avatar(user_id: UUID, upload: bytes) -> Profile:
    jpeg = encode_avatar(upload)
    user = users.lock_user(user_id)
    db.session.merge(Avatar(user_id=user_id, jpeg=jpeg))
    user.avatar_updated_at = get_current_time()
    return profiles.commit_profile_change(user)


def delete_avatar(user_id: UUID) -> Profile:
    user = users.lock_user(user_id)
    db.session.execute(delete(Avatar).filter_by(user_id=user_id))
    user.avatar_updated_at = None
    return profiles.commit_profile_change(user)


def get_avatar(viewer_id: UUID, owner_id: UUID) -> bytes:
    avatar = db.session.get(Avatar, owner_id)
    if avatar is None or not visibility.can_see_avatar(viewer_id, owner_id):
        raise NotFoundError("not_found", f"User {owner_id} has no visible avatar.")
    return avatar.jpeg
