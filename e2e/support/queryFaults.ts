import type { Page } from '@playwright/test';

import type { DatabaseCommand, DatabaseReply } from '../../dev/platform/wasmDatabaseProtocol';

interface QueryFault {
  kind: 'fail' | 'stall';
  pattern: RegExp;
}

declare global {
  interface Window {
    removeQueryFault?: () => void;
  }
}

/** Intercepts the page's messages to its SQLite worker. Null removes the current fault. */
export async function setQueryFault(page: Page, queryFault: QueryFault | null): Promise<void> {
  await page.evaluate((fault) => {
    window.removeQueryFault?.();
    if (!fault) return;

    const originalMethod = Object.getOwnPropertyDescriptor(Worker.prototype, 'postMessage') ?? {};
    const postMessage = originalMethod.value as (...parameters: unknown[]) => void;
    const stalledCalls: (() => void)[] = [];
    Object.defineProperty(Worker.prototype, 'postMessage', {
      value(this: Worker, command: DatabaseCommand, ports: MessagePort[]) {
        const send = (): void => postMessage.call(this, command, ports);
        const reply: DatabaseReply = { errorMessage: 'disk I/O error' };
        if (command.type !== 'query' || !fault.pattern.test(command.sql)) send();
        else if (fault.kind === 'stall') stalledCalls.push(send);
        else ports[0]?.postMessage(reply);
      },
    });
    window.removeQueryFault = () => {
      Object.defineProperty(Worker.prototype, 'postMessage', originalMethod);
      for (const send of stalledCalls.splice(0)) send();
    };
  }, queryFault);
}
