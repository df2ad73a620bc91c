"""Joins a room, and answers each decrypted text in upper case and each decrypted file with its bytes reversed.

Arguments: server URL, user ID, room ID, store directory. The password is read from standard input.
"""
import asyncio
import io
import sys

import nio
from nio.crypto.attachments import decrypt_attachment

server_url, user_id, room_id, store_directory = sys.argv[1:]
client = nio.AsyncClient(server_url, user_id, store_path=store_directory)


def check_response(response):
    if isinstance(response, nio.ErrorResponse):
        raise RuntimeError(str(response))
    return response


async def send_message(content):
    check_response(await client.room_send(room_id, 'm.room.message', content, ignore_unverified_devices=True))


async def download_file(event):
    # The download() method of matrix-nio 0.20 predates authenticated media.
    path = '/_matrix/client/v1/media/download/' + event.url.removeprefix('mxc://')
    response = await client.send('GET', path, headers={'Authorization': f'Bearer {client.access_token}'})
    response.raise_for_status()
    return decrypt_attachment(await response.read(), event.key['k'], event.hashes['sha256'], event.iv)


async def answer_event(event):
    if isinstance(event, nio.RoomMessageText):
        await send_message({'msgtype': 'm.text', 'body': event.body.upper()})
    elif isinstance(event, nio.RoomEncryptedFile):
        data = (await download_file(event))[::-1]
        upload, file_info = await client.upload(io.BytesIO(data), encrypt=True, filesize=len(data))
        await send_message({'msgtype': 'm.file', 'body': event.body, 'file': {**file_info, 'url': check_response(upload).content_uri}})


async def run_bot():
    check_response(await client.login(sys.stdin.read()))
    check_response(await client.keys_upload())
    check_response(await client.join(room_id))
    while True:
        room = check_response(await client.sync(timeout=30_000)).rooms.join.get(room_id)
        if client.should_query_keys:
            check_response(await client.keys_query())
        for event in room.timeline.events if room else []:
            if event.decrypted and event.sender != user_id:
                await answer_event(event)


asyncio.run(run_bot())
