export type FaultPoint = "open" | "read" | "write" | "capture" | "decode" | "share" | "render";

/** The address is read on every call, so a fault can start and stop without a reload. */
export function hasFault(kind: "fail" | "stall", point: FaultPoint): boolean {
  return new URLSearchParams(window.location.search).get(kind) === point;
}

/** Rejects under `?fail=<point>`, and waits for as long as the address has `?stall=<point>`. */
export async function injectFault(point: FaultPoint): Promise<void> {
  while (hasFault("stall", point)) {
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  if (hasFault("fail", point)) {
    throw new Error(`Injected failure at "${point}"`);
  }
}
