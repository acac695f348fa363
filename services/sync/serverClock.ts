import type { DeviceSystem } from "@/services/device";
import type { EncryptedCollection, EncryptedStorage } from "@/services/storage/encryptedStorage";

const ANCHOR_ID = "anchor";
/** Avoids a write per response. */
const ANCHOR_TOLERANCE_MS = 10_000;

interface ClockAnchor {
  serverTimeMs: number;
  uptimeMs: number;
}

function calculateEarliestTimeMs(anchor: ClockAnchor, uptimeMs: number): number {
  const hasRebooted = uptimeMs < anchor.uptimeMs;
  return anchor.serverTimeMs + (hasRebooted ? uptimeMs : uptimeMs - anchor.uptimeMs);
}

/** A lower bound on the server's time that does not depend on the phone's adjustable clock. */
export class ServerClock {
  private collection: EncryptedCollection<ClockAnchor> | undefined;
  private anchor: ClockAnchor | undefined;

  constructor(private readonly system: DeviceSystem) {}

  async loadAnchor(storage: EncryptedStorage): Promise<void> {
    this.collection = storage.getCollection("serverClock.v1");
    this.anchor = await this.collection.readValue(ANCHOR_ID);
  }

  async recordDateHeader(dateHeader: string): Promise<void> {
    const serverTimeMs = Date.parse(dateHeader);
    if (Number.isNaN(serverTimeMs)) {
      return;
    }
    const uptimeMs = await this.system.getUptimeMs();
    if (!this.anchor || Math.abs(serverTimeMs - calculateEarliestTimeMs(this.anchor, uptimeMs)) > ANCHOR_TOLERANCE_MS) {
      this.anchor = { serverTimeMs, uptimeMs };
      await this.collection?.writeValue(ANCHOR_ID, this.anchor);
    }
  }

  /** Returns the last server time seen plus the uptime since, or undefined before the first response. */
  async getEarliestTime(): Promise<string | undefined> {
    const { anchor } = this;
    return anchor && new Date(calculateEarliestTimeMs(anchor, await this.system.getUptimeMs())).toISOString();
  }
}
