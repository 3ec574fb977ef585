/** The content of the QR code on an order's label. Printed labels must keep scanning in later releases. */

const ORDER_CODE = /^fixlane:order:([0-9a-f-]{36})$/;

export function createOrderCode(orderId: string): string {
  return `fixlane:order:${orderId}`;
}

/** Returns the order's id, or null if `code` is not a label's. */
export function parseOrderCode(code: string): string | null {
  return ORDER_CODE.exec(code)?.[1] ?? null;
}
