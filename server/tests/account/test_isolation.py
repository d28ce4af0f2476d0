from tests.support.builders import build_entries, build_id, build_image, build_list, build_timestamp


def test_user_cannot_read_records_of_another(device, other_user_device):
    device.push(*build_entries(1001))
    page_token = device.pull_page()["nextPageToken"]

    assert other_user_device.pull() == []
    assert other_user_device.pull_page(page_token=page_token)["records"] == []


def test_push_of_the_same_identity_neither_reads_nor_writes_the_record_of_another(
    device, other_user_device
):
    [original] = device.push(build_list(name="Private"))

    for seconds in (-1, -1, 1):
        version = build_list(id=original["id"], updatedAt=build_timestamp(seconds))
        assert other_user_device.push(version) == [version]

    assert device.pull() == [original]


def test_user_cannot_read_or_replace_the_photo_of_another(device, other_user_device):
    photo_id, content = build_id(), build_image()
    device.upload_photo(photo_id, content)

    assert other_user_device.download_photo(photo_id).status_code == 404
    assert other_user_device.upload_photo(photo_id, build_image(size=(8, 8))).status_code == 204
    assert device.download_photo(photo_id).content == content
