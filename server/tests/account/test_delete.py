import pytest

from tests.support.builders import build_entry, build_id, build_image

PHOTO_ID = build_id()


def store_entry_with_photo(device):
    device.upload_photo(PHOTO_ID, build_image()).raise_for_status()
    return device.push(build_entry(photoId=PHOTO_ID))


def delete_data(device):
    assert device.send("DELETE", "/me/data").status_code == 204


@pytest.mark.parametrize("table", ["users", "sessions", "records", "photos"])
def test_rows_are_deleted(device, execute_sql, table):
    store_entry_with_photo(device)

    delete_data(device)

    assert execute_sql(f"SELECT * FROM {table}") == []


def test_files_are_deleted(device, list_photo_files):
    store_entry_with_photo(device)

    delete_data(device)

    assert list_photo_files() == []


def test_other_devices_of_the_account_get_401(sign_in):
    phone, tablet = sign_in(), sign_in()

    delete_data(phone)

    assert tablet.try_push(build_entry()).status_code == 401


def test_next_sign_in_gets_a_new_user_id(device, sign_in):
    delete_data(device)

    assert sign_in().user_id != device.user_id


def test_other_users_keep_their_data(device, other_user_device):
    store_entry_with_photo(device)
    entries = store_entry_with_photo(other_user_device)

    delete_data(device)

    assert other_user_device.pull() == entries
    assert other_user_device.download_photo(PHOTO_ID).status_code == 200
