"""Runs aiosmtpd on a free loopback port, with encryption and login required.

Usage: smtp_server.py DIRECTORY tls|starttls PLAIN|LOGIN

Reads server.pem, username and password from DIRECTORY, prints the port, and writes each accepted
message to DIRECTORY/message.eml. Exits when standard input closes.
"""

import asyncio
import ssl
import sys
from pathlib import Path

from aiosmtpd.smtp import SMTP, AuthResult

directory = Path(sys.argv[1])
uses_starttls = sys.argv[2] == "starttls"
mechanism = sys.argv[3]

tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
tls_context.load_cert_chain(directory / "server.pem")


class MessageWriter:
    async def handle_DATA(self, server, session, envelope):
        (directory / "message.eml").write_bytes(envelope.original_content)
        return "250 OK"


def check_credentials(server, session, envelope, used_mechanism, credentials):
    expected = ((directory / "username").read_bytes(), (directory / "password").read_bytes())
    return AuthResult(success=(credentials.login, credentials.password) == expected, handled=False)


def create_protocol():
    return SMTP(
        MessageWriter(),
        hostname="localhost",
        tls_context=tls_context if uses_starttls else None,
        require_starttls=uses_starttls,
        authenticator=check_credentials,
        auth_required=True,
        # aiosmtpd counts only STARTTLS as encryption, so with implicit TLS it would offer no AUTH.
        auth_require_tls=uses_starttls,
        auth_exclude_mechanism={"PLAIN", "LOGIN"} - {mechanism},
    )


async def run_server():
    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=None if uses_starttls else tls_context
    )
    print(server.sockets[0].getsockname()[1], flush=True)
    await asyncio.to_thread(sys.stdin.read)


asyncio.run(run_server())
