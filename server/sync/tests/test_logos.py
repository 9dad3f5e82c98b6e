import base64
import hashlib
import shutil

import pytest

from config.tests.helpers import get_error
from sync.models import Logo
from sync.tests.factories import build_image
from sync.tests.helpers import get_logo_url, upload_logo


@pytest.mark.parametrize(
    ("image_format", "mime_type"), [("PNG", "image/png"), ("JPEG", "image/jpeg")]
)
def test_logo_comes_back_unchanged(pro_client, image_format, mime_type):
    content = build_image(image_format)

    assert upload_logo(pro_client, content).status_code == 204

    assert pro_client.get(get_logo_url(content)).json() == {
        "hash": hashlib.sha256(content).hexdigest(),
        "mimeType": mime_type,
        "base64": base64.b64encode(content).decode(),
    }


def test_upload_can_be_repeated(pro_client):
    upload_logo(pro_client, build_image())

    assert upload_logo(pro_client, build_image()).status_code == 204
    assert Logo.objects.count() == 1


def test_new_logo_keeps_the_previous_one(pro_client):
    upload_logo(pro_client, build_image("PNG"))
    upload_logo(pro_client, build_image("JPEG"))

    assert pro_client.get(get_logo_url(build_image("PNG"))).status_code == 200


def test_upload_restores_a_lost_file(pro_client, media_root):
    content = build_image()
    upload_logo(pro_client, content)
    shutil.rmtree(media_root)
    assert pro_client.get(get_logo_url(content)).status_code == 404

    upload_logo(pro_client, content)

    assert pro_client.get(get_logo_url(content)).status_code == 200


def test_refuses_content_with_another_hash(pro_client):
    response = upload_logo(pro_client, build_image("PNG"), get_logo_url(build_image("JPEG")))

    assert get_error(response) == (400, "logo_hash_mismatch")


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"<svg/>", "logo_invalid", id="svg"),
        pytest.param(build_image("GIF"), "logo_invalid", id="gif"),
        pytest.param(build_image()[:200], "logo_invalid", id="truncated"),
        pytest.param(build_image(size=(601, 10)), "logo_too_large", id="wide"),
        pytest.param(build_image() + bytes(5 * 1024 * 1024), "logo_too_large", id="large"),
    ],
)
def test_refuses_an_unusable_file(pro_client, media_root, content, code):
    assert get_error(upload_logo(pro_client, content)) == (400, code)
    assert not media_root.exists()


@pytest.mark.parametrize("value", ["not base64", "é", 7])
def test_refuses_invalid_base64(pro_client, value):
    assert get_error(pro_client.put(get_logo_url(b""), {"base64": value})) == (400, "invalid")


def test_limits_the_logos_of_an_account(pro_client, monkeypatch):
    monkeypatch.setattr("sync.logos.MAX_LOGO_COUNT", 1)
    upload_logo(pro_client, build_image("PNG"))

    assert get_error(upload_logo(pro_client, build_image("JPEG"))) == (400, "logo_limit_reached")
    assert Logo.objects.count() == 1
