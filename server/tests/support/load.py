"""Clients that write continuously and remember what the server acknowledged."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2

from dev.polling import wait_until
from tests.support.builders import build_entries, build_id, build_image

JPEG = build_image()
CONNECTION_ERROR = "connection error"
RETRY_DELAY_SECONDS = 0.02


class Writer:
    def __init__(self, device):
        self.device = device
        self.entries = []
        self.photo_ids = []
        self.failures = []

    def write_until(self, stop_event):
        while not stop_event.is_set():
            try:
                self._write_once()
                continue
            except httpx2.HTTPStatusError as error:
                self.failures.append(error.response.status_code)
            except httpx2.TransportError:
                self.failures.append(CONNECTION_ERROR)
            time.sleep(RETRY_DELAY_SECONDS)

    def _write_once(self):
        photo_id = build_id()
        self.entries += self.device.push(*build_entries(10, photoId=photo_id))
        self.device.upload_photo(photo_id, JPEG).raise_for_status()
        self.photo_ids.append(photo_id)


class Load:
    def __init__(self, devices):
        self.writers = [Writer(device) for device in devices]

    def get_failures(self):
        return {failure for writer in self.writers for failure in list(writer.failures)}

    def wait_for_progress(self):
        """Wait until every writer has had several more writes acknowledged."""
        target_counts = {writer: len(writer.photo_ids) + 5 for writer in self.writers}
        wait_until(lambda: all(len(w.photo_ids) >= count for w, count in target_counts.items()))

    def find_lost_writes(self):
        lost_ids = []
        for writer in self.writers:
            stored_ids = {entry["id"] for entry in writer.device.pull()}
            lost_ids += [entry["id"] for entry in writer.entries if entry["id"] not in stored_ids]
            download = writer.device.download_photo
            lost_ids += [each for each in writer.photo_ids if download(each).content != JPEG]
        return lost_ids


@contextmanager
def run_load(devices):
    """Yield once the writers are under way, and on exit require that they are again."""
    load, stop_event = Load(devices), Event()
    with ThreadPoolExecutor(len(devices)) as executor:
        futures = [executor.submit(writer.write_until, stop_event) for writer in load.writers]
        try:
            load.wait_for_progress()
            yield load
            load.wait_for_progress()
        finally:
            stop_event.set()
    for future in futures:
        future.result()
