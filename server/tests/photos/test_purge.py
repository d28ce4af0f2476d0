import os

import pytest

from tests.support.builders import build_entry, build_id, build_image, build_timestamp

PHOTO_ID = build_id()


@pytest.fixture(autouse=True)
def _upload_photo(device):
    device.upload_photo(PHOTO_ID, build_image()).raise_for_status()


@pytest.fixture
def purge_for_days(run_purge, execute_sql):
    def purge(day_count):
        run_purge()
        statement = "UPDATE photos SET unused_since = unused_since - $1 * interval '1 day'"
        execute_sql(statement, day_count)
        run_purge()

    return purge


def test_used_photo_is_kept(device, purge_for_days):
    device.push(build_entry(photoId=PHOTO_ID))

    purge_for_days(365)

    assert device.download_photo(PHOTO_ID).status_code == 200


def test_photo_is_kept_for_an_entry_that_arrives_89_days_later(device, purge_for_days):
    purge_for_days(89)
    device.push(build_entry(photoId=PHOTO_ID))
    purge_for_days(365)

    assert device.download_photo(PHOTO_ID).status_code == 200


@pytest.mark.parametrize("edit", [{"deleted": True}, {"photoId": None}, {"photoId": build_id()}])
def test_photo_is_purged_90_days_after_its_last_use(device, purge_for_days, list_photo_files, edit):
    [entry] = device.push(build_entry(photoId=PHOTO_ID))
    purge_for_days(365)
    device.push({**entry, **edit, "updatedAt": build_timestamp(1)})

    purge_for_days(89)
    assert device.download_photo(PHOTO_ID).status_code == 200
    purge_for_days(2)
    assert device.download_photo(PHOTO_ID).status_code == 404
    assert list_photo_files() == []


def test_repeated_upload_restarts_the_retention(device, purge_for_days):
    purge_for_days(89)
    device.upload_photo(PHOTO_ID, build_image())
    purge_for_days(89)

    assert device.download_photo(PHOTO_ID).status_code == 200


def test_entry_of_another_user_does_not_keep_the_photo(device, other_user_device, purge_for_days):
    other_user_device.push(build_entry(photoId=PHOTO_ID))

    purge_for_days(91)

    assert device.download_photo(PHOTO_ID).status_code == 404


def test_only_old_temporary_files_are_deleted(settings, run_purge):
    abandoned, active = (settings.photo_directory / "incoming" / name for name in "ab")
    abandoned.touch()
    active.touch()
    os.utime(abandoned, (0, 0))

    run_purge()

    assert (abandoned.exists(), active.exists()) == (False, True)
