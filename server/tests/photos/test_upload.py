import errno
import json
import socket
from http.client import HTTPResponse

import hypothesis
import pytest
from aiofiles.threadpool.binary import AsyncBufferedIOBase
from hypothesis import strategies as st

from jorum_server.limits import GB, KB, MB
from tests.support.builders import build_id, build_image
from tests.support.device import get_error, get_sorted_statuses, run_concurrently, sign_in_device

PHOTO_ID = build_id()
JPEG = build_image()
PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'

INVALID_FILES = {
    "empty": b"",
    "PNG": build_image("PNG"),
    "JPEG signature on HTML": b"\xff\xd8\xff\xe0<html></html>",
    "truncated": JPEG[: len(JPEG) // 2 + 300],
    "truncated progressive": build_image(progressive=True)[:-300],
    "too many pixels": build_image(size=(4097, 1)),
}


@pytest.fixture
def leave_quota(execute_sql):
    statement = "INSERT INTO photos SELECT id, gen_random_uuid(), $1 FROM users"
    return lambda available_bytes: execute_sql(statement, GB - available_bytes)


@pytest.mark.parametrize(
    "content", [JPEG, build_image(progressive=True)], ids=["baseline", "progressive"]
)
def test_another_device_downloads_the_same_bytes(sign_in, content):
    assert sign_in().upload_photo(PHOTO_ID, content).status_code == 204

    response = sign_in().download_photo(PHOTO_ID)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", content)


def test_missing_photo_gets_404(device):
    assert get_error(device.download_photo(PHOTO_ID)) == (404, "photo_not_found")


def test_photo_whose_file_is_missing_gets_404(device, list_photo_files):
    device.upload_photo(PHOTO_ID, JPEG)
    list_photo_files()[0].unlink()

    assert device.download_photo(PHOTO_ID).status_code == 404


def test_repeated_upload_fits_in_a_full_quota(device, leave_quota, list_photo_files):
    leave_quota(len(JPEG))

    responses = run_concurrently(lambda _: device.upload_photo(PHOTO_ID, JPEG), range(4))

    assert get_sorted_statuses(responses) == [204] * 4
    assert [path.read_bytes() for path in list_photo_files()] == [JPEG]


@pytest.mark.parametrize(
    "photo_id", ["photo", "..%5C..%5Cx", "A" + PHOTO_ID[1:], PHOTO_ID + "%0A"], ids=len
)
def test_id_that_is_not_a_lowercase_uuid_is_refused(device, photo_id):
    assert device.upload_photo(photo_id, JPEG).status_code == 422
    assert device.download_photo(photo_id).status_code == 422


@pytest.mark.parametrize("content", INVALID_FILES.values(), ids=INVALID_FILES)
def test_file_that_is_not_an_acceptable_jpeg_is_refused(device, list_photo_files, content):
    response = device.upload_photo(PHOTO_ID, content)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", "file"]
    assert list_photo_files() == []


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@hypothesis.settings(
    max_examples=200,
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture],
)
@hypothesis.given(offset=st.integers(0, 700), replacement=st.binary(min_size=1, max_size=8))
def test_corrupted_header_never_causes_a_server_error(device, offset, replacement):
    content = JPEG[:offset] + replacement + JPEG[offset + len(replacement) :]

    assert device.upload_photo(PHOTO_ID, content).status_code in (204, 422)


@pytest.mark.parametrize("options", [{"files": {"photo": JPEG}}, {"content": JPEG}, {}])
def test_body_without_a_file_part_is_refused(device, options):
    assert device.send("PUT", f"/photos/{PHOTO_ID}", **options).status_code == 422


def test_photo_is_limited_to_5_mb(device):
    assert device.upload_photo(PHOTO_ID, build_image(total_bytes=5 * MB)).status_code == 204

    response = device.upload_photo(PHOTO_ID, build_image(total_bytes=5 * MB + 1))

    assert get_error(response) == (413, "photo_too_large")
    assert "5 MB" in response.json()["detail"]


def test_account_is_limited_to_1_gb(device, leave_quota, list_photo_files):
    leave_quota(len(JPEG) - 1)

    response = device.upload_photo(PHOTO_ID, JPEG)

    assert get_error(response) == (413, "photo_quota_exceeded")
    assert "1 GB" in response.json()["detail"]
    assert list_photo_files() == []


def test_quota_holds_under_concurrent_uploads(device, leave_quota, list_photo_files):
    leave_quota(2 * len(JPEG))

    responses = run_concurrently(lambda _: device.upload_photo(build_id(), JPEG), range(8))

    assert get_sorted_statuses(responses) == [204] * 2 + [413] * 6
    assert len(list_photo_files()) == 2


def test_full_disk_gets_507_and_keeps_the_stored_photo(device, list_photo_files, monkeypatch):
    device.upload_photo(PHOTO_ID, JPEG)
    write = AsyncBufferedIOBase.write

    async def write_until_disk_is_full(file, content):
        await write(file, content[:100])
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(AsyncBufferedIOBase, "write", write_until_disk_is_full)

    assert get_error(device.upload_photo(PHOTO_ID, build_image())) == (507, "storage_full")
    assert [path.read_bytes() for path in list_photo_files()] == [JPEG]


class TestUnfinishedBody:
    """TestClient sends a body in one piece, so these use a socket to a real server."""

    @pytest.fixture
    def server(self, start_api_process, inbox):
        api, client = start_api_process()
        return api, sign_in_device(client, inbox, "ada@example.com")

    @pytest.fixture
    def start_upload(self, server):
        api, device = server

        def start(length_header, body_start):
            connection = socket.create_connection(("127.0.0.1", api.port), timeout=20)
            head = (
                f"PUT /photos/{PHOTO_ID} HTTP/1.1\r\nHost: test\r\n{length_header}\r\n"
                f"Authorization: Bearer {device.token}\r\n"
                "Content-Type: multipart/form-data; boundary=b\r\n\r\n"
            )
            connection.sendall(head.encode() + body_start)
            return connection

        return start

    def test_excess_is_refused_before_the_body_ends(self, start_upload, leave_quota):
        def read_error_code(length_header, body_start=b""):
            with start_upload(length_header, body_start) as connection:
                response = HTTPResponse(connection)
                response.begin()
                return json.load(response)["code"]

        endless_chunk = b"fffffff\r\n" + PART_HEADER + bytes(5 * MB + 8 * KB)

        assert read_error_code(f"Content-Length: {6 * MB}") == "photo_too_large"
        assert read_error_code("Transfer-Encoding: chunked", endless_chunk) == "photo_too_large"
        leave_quota(1 * MB)
        assert read_error_code(f"Content-Length: {2 * MB}") == "photo_quota_exceeded"

    def test_interrupted_upload_leaves_no_file(self, server, start_upload, list_photo_files):
        api, device = server

        start_upload(f"Content-Length: {4 * MB}", PART_HEADER + JPEG.ljust(3 * MB)).close()

        assert device.download_photo(PHOTO_ID).status_code == 404
        assert device.upload_photo(PHOTO_ID, JPEG).status_code == 204
        assert [path.read_bytes() for path in list_photo_files()] == [JPEG]
        assert "Traceback" not in api.log_path.read_text()
