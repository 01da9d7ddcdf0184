from io import BytesIO

import pytest
from PIL import ExifTags, Image

from nearbeat.services.avatars import MAX_UPLOAD_BYTES


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def upload_avatar(phone, content):
    return phone.put("/me/avatar", data={"image": (BytesIO(content), "photo.jpg")})


def fetch_avatar(phone, owner):
    return phone.get(f"/users/{owner.id}/avatar")


def upload_and_decode(phone, content):
    upload_avatar(phone, content)
    return Image.open(BytesIO(fetch_avatar(phone, phone).data))


PHOTO = encode_image(Image.new("RGB", (800, 600), "teal"))


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "JPEG"), ("CMYK", "JPEG"), ("L", "JPEG"), ("RGBA", "PNG"), ("P", "PNG")],
)
def test_upload_becomes_a_small_square_jpeg(viewer, mode, image_format):
    avatar = upload_and_decode(viewer, encode_image(Image.new(mode, (900, 500)), image_format))

    assert (avatar.format, avatar.size) == ("JPEG", (320, 320))


def test_upload_is_rotated_by_its_exif_orientation(viewer):
    white_on_the_left = Image.new("L", (400, 400))
    white_on_the_left.paste(255, (0, 0, 200, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # 90° clockwise

    avatar = upload_and_decode(viewer, encode_image(white_on_the_left, exif=exif)).convert("L")

    assert (avatar.getpixel((300, 20)), avatar.getpixel((20, 300))) == (255, 0)


def test_metadata_is_removed(viewer):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (59.0, 54.0, 0.0)
    photo = encode_image(Image.new("RGB", (400, 400)), exif=exif, comment="At home")

    avatar = upload_and_decode(viewer, photo)

    assert {"exif", "comment"}.isdisjoint(avatar.info)


def test_transparency_becomes_white(viewer):
    avatar = upload_and_decode(viewer, encode_image(Image.new("RGBA", (50, 50)), "PNG"))

    assert avatar.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"text", PHOTO[: len(PHOTO) // 2], encode_image(Image.new("P", (9, 9)), "GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_other_content_is_refused(viewer, content):
    assert upload_avatar(viewer, content).json["code"] == "image_invalid"


def test_missing_file_is_refused(viewer):
    assert list(viewer.put("/me/avatar", data={"image": "text"}).json["fields"]) == ["image"]


def test_file_of_ten_megabytes_is_accepted(viewer):
    assert upload_avatar(viewer, PHOTO.ljust(MAX_UPLOAD_BYTES)).status_code == 200


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [(MAX_UPLOAD_BYTES + 1, "image_too_large"), (2 * MAX_UPLOAD_BYTES, "request_too_large")],
)
def test_larger_file_is_refused(viewer, size, expected_code):
    assert upload_avatar(viewer, PHOTO.ljust(size)).json["code"] == expected_code


def test_image_over_fifty_megapixels_is_refused(viewer):
    image = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    assert upload_avatar(viewer, image).json["code"] == "image_too_large"


def test_friend_can_fetch_the_avatar_at_its_url(viewer, friend):
    upload_avatar(friend, PHOTO)

    response = viewer.get(viewer.find_friend(friend)["avatarUrl"].removeprefix("/api"))

    assert response.mimetype == "image/jpeg"


def test_recipient_of_a_request_can_fetch_the_avatar(viewer, stranger):
    upload_avatar(stranger, PHOTO)

    stranger.post("/friend-requests", {"inviteCode": viewer.user.invite_code})

    assert fetch_avatar(viewer, stranger).status_code == 200


def test_removed_friend_cannot_fetch_the_avatar(viewer, friend):
    upload_avatar(friend, PHOTO)

    friend.delete(f"/friends/{viewer.id}")

    assert fetch_avatar(viewer, friend).status_code == 404


def test_deleted_avatar_is_not_served(viewer):
    upload_avatar(viewer, PHOTO)

    viewer.delete("/me/avatar")

    assert fetch_avatar(viewer, viewer).status_code == 404
