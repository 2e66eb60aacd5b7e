import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

const servers = [];
afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export function buildCompletion(content, finishReason = "stop") {
  const serialized = typeof content === "string" ? content : JSON.stringify(content);
  return JSON.stringify({
    choices: [{ finish_reason: finishReason, message: { content: serialized } }],
  });
}

/** Starts a scripted OpenAI-compatible server on loopback. `sendResponse` answers each request. */
export async function startModelServer(sendResponse, timeoutMs = 10_000) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    await sendResponse(response);
  });
  servers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    requests,
    model: { baseUrl: `http://127.0.0.1:${server.address().port}/v1`, timeoutMs },
  };
}
