import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { emulators } from "../../firebase.dev.json";

export const LOOPBACK_HOST = "127.0.0.1";

export interface ProxiedRequest {
  readonly service: "auth" | "firestore" | "functions";
  readonly path: string;
  readonly body: string;
}

export interface Exchange extends ProxiedRequest {
  readonly responseBody: string;
}

/** With "drop-response" the emulator handles the request. With the others it never receives it. */
type NetworkFault =
  "drop-request" | "drop-response" | "hang" | { readonly status: number; readonly body: string };

function getService(path: string): ProxiedRequest["service"] {
  if (/^\/(identitytoolkit|securetoken)\./.test(path)) return "auth";
  return path.startsWith("/v1/") ? "firestore" : "functions";
}

/** An HTTP proxy between one device and the local emulators, which logs and injects faults. */
export class EmulatorProxy {
  readonly exchanges: Exchange[] = [];
  selectFault: ((request: ProxiedRequest) => NetworkFault | false) | undefined;

  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  /** Returns the port. */
  async listen(): Promise<number> {
    await once(this.server.listen(0, LOOPBACK_HOST), "listening");
    return (this.server.address() as AddressInfo).port;
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { url: path = "/", method, headers } = message;
    const request = { service: getService(path), path, body: await text(message) };
    const fault = this.selectFault?.(request);
    if (fault === "hang") return;
    if (fault === "drop-request") return void response.destroy();
    if (typeof fault === "object") return void response.writeHead(fault.status).end(fault.body);

    const { port } = emulators[request.service];
    const upstream = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`, {
      method,
      headers: {
        "content-type": headers["content-type"] ?? "application/json",
        ...(headers.authorization && { authorization: headers.authorization }),
      },
      body: request.body || undefined,
    });
    const responseBody = await upstream.text();
    this.exchanges.push({ ...request, responseBody });
    if (fault === "drop-response") return void response.destroy();
    response.writeHead(upstream.status, { "content-type": "application/json" }).end(responseBody);
  }
}
