"""The network between the phones and the servers, and the retry rule of the phone's queue."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from random import Random

import httpx

from tests.factories import create_id

DROPPED_RESPONSE_RATE = 0.05
ABANDONED_REQUEST_RATE = 0.05
MAX_ABANDON_DELAY_SECONDS = 0.2
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.05
MAX_ATTEMPT_COUNT = 100


@dataclass
class FaultyTransport(httpx.AsyncBaseTransport):
    """Resends a write with one `Idempotency-Key`, to any server, until its response arrives."""

    # The servers that are up. `Cluster` maintains the list.
    server_urls: list[str]
    random: Random
    counts: Counter = field(default_factory=Counter)
    transport: httpx.AsyncHTTPTransport = field(default_factory=httpx.AsyncHTTPTransport)

    async def handle_async_request(self, request):
        request.headers["Idempotency-Key"] = create_id()
        for _ in range(MAX_ATTEMPT_COUNT):
            if response := await self._attempt_request(request):
                self.counts["acknowledged" if response.is_success else "refused"] += 1
                return response
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{request.url.path} failed {MAX_ATTEMPT_COUNT} times.")

    async def aclose(self):
        await self.transport.aclose()

    async def _attempt_request(self, request):
        """Return None if the phone would retry."""
        port = httpx.URL(self.random.choice(self.server_urls)).port
        request.url = request.url.copy_with(port=port)
        read_timeout = REQUEST_TIMEOUT_SECONDS
        if self.random.random() < ABANDONED_REQUEST_RATE:
            # The retry can then arrive while the server still runs this attempt.
            read_timeout = self.random.uniform(0, MAX_ABANDON_DELAY_SECONDS)
        request.extensions["timeout"] = httpx.Timeout(
            REQUEST_TIMEOUT_SECONDS, read=read_timeout
        ).as_dict()
        try:
            response = await self.transport.handle_async_request(request)
            await response.aread()
        except httpx.TimeoutException:
            self.counts["abandoned"] += 1
            return None
        except httpx.TransportError:
            self.counts["disconnected"] += 1
            return None
        if response.is_server_error:
            self.counts[f"status {response.status_code}"] += 1
            return None
        if self.random.random() < DROPPED_RESPONSE_RATE:
            self.counts["dropped"] += 1
            return None
        return response
