import socket
from types import SimpleNamespace

import pytest

PUBLIC_ADDRESS = "93.184.215.14"


def install_fake_resolver(monkeypatch):
    """Make the address guard resolve hosts from the returned dict, and fail the test if HTTP opens a connection."""
    addresses_by_host = {"hooks.example.com": PUBLIC_ADDRESS}

    def resolve_host(host, port, **options):
        if host not in addresses_by_host:
            raise socket.gaierror(socket.EAI_NONAME, f"host={host} is not in the fake resolver")
        address = addresses_by_host[host]
        return [(socket.AF_INET6 if ":" in address else socket.AF_INET, socket.SOCK_STREAM, 6, "", (address, port))]

    def refuse_connection(address, *args, **options):
        pytest.fail(f"Unexpected connection to {address}")

    fake_socket_module = SimpleNamespace(**{**vars(socket), "getaddrinfo": resolve_host})
    monkeypatch.setattr("requests_hardened.ip_filter.socket", fake_socket_module)
    monkeypatch.setattr("urllib3.util.connection.create_connection", refuse_connection)
    return addresses_by_host
