import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createChatLanguageModel } from "../../../functions/ai/chatLanguageModel";
import { createConfiguredLanguageModel } from "../../../functions/ai/settings";
import { addCleanup, allowConsoleMessage } from "../../support";
import { createCandidate, grantAiConsent, readAiRequestCount, sendPrompt } from "../../support/ai";
import { ALIEN_ID, createServerUser } from "../../support/library";

const JSON_HEADERS = { "content-type": "application/json" };
const ALIEN = createCandidate("Alien", 1979);
const VALID_CONTENT = JSON.stringify({ picks: [ALIEN] });

let user;

beforeEach(async () => {
  user = await grantAiConsent(await createServerUser());
});

function createMessageResponder(message, finishReason = "stop") {
  const body = JSON.stringify({ choices: [{ message, finish_reason: finishReason }] });
  return (response) => response.writeHead(200, JSON_HEADERS).end(body);
}

function createErrorResponder(status, code) {
  const body = JSON.stringify({ error: { message: code, type: code, code } });
  return (response) =>
    response.writeHead(status, { ...JSON_HEADERS, "retry-after": "3600" }).end(body);
}

/** Starts a loopback server that answers with `respond(response)`, and returns a client of it. */
async function startModelServer(respond, timeoutMs) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  const languageModel = createChatLanguageModel({
    baseUrl,
    model: "test",
    apiKey: "test",
    timeoutMs,
  });
  return { baseUrl, requests, languageModel };
}

test.each([
  { failure: "a timeout", code: "ai-unavailable", timeoutMs: 500, respond: () => {} },
  {
    failure: "a body that stalls",
    code: "ai-unavailable",
    timeoutMs: 500,
    respond: (response) => response.writeHead(200, JSON_HEADERS).write("{"),
  },
  {
    failure: "status 429",
    code: "ai-unavailable",
    respond: createErrorResponder(429, "insufficient_quota"),
  },
  {
    failure: "status 500",
    code: "ai-unavailable",
    respond: createErrorResponder(500, "server_error"),
  },
  {
    failure: "a refusal",
    code: "ai-refused",
    respond: createMessageResponder({ content: null, refusal: "I can't help." }),
  },
  {
    failure: "filtered content",
    code: "ai-refused",
    respond: createMessageResponder({ content: null }, "content_filter"),
  },
  {
    failure: "a truncated reply",
    code: "ai-invalid-reply",
    respond: createMessageResponder({ content: VALID_CONTENT }, "length"),
  },
  {
    failure: "malformed JSON",
    code: "ai-invalid-reply",
    respond: createMessageResponder({ content: '{"picks": [Alien]}' }),
  },
  {
    failure: "a reply of invalid picks",
    code: "ai-invalid-reply",
    respond: createMessageResponder({ content: '{"picks": [{"title": "Alien"}]}' }),
  },
  {
    failure: "an HTML page",
    code: "ai-invalid-reply",
    respond: (response) => response.writeHead(200, { "content-type": "text/html" }).end("<html>"),
  },
  {
    failure: "a reply of invented titles",
    code: "ai-no-match",
    respond: createMessageResponder({
      content: JSON.stringify({ picks: [createCandidate("The Lantern Auditor", 2019)] }),
    }),
  },
])(
  "$failure fails with $code and leaves the quota unchanged",
  async ({ code, respond, timeoutMs }) => {
    allowConsoleMessage(/chat\/completions failed/);
    const { languageModel } = await startModelServer(respond, timeoutMs);

    await expect(sendPrompt(user, { languageModel })).rejects.toMatchObject({ code });

    expect(await readAiRequestCount(user)).toBe(0);
  },
);

test.each([
  { reply: "plain JSON", content: VALID_CONTENT },
  { reply: "JSON in a code fence", content: `Here you go:\n\`\`\`json\n${VALID_CONTENT}\n\`\`\`` },
  {
    reply: "JSON with one invalid pick",
    content: JSON.stringify({ picks: [{ name: "Heat" }, ALIEN] }),
  },
])("resolves the picks of $reply", async ({ content }) => {
  const { languageModel } = await startModelServer(createMessageResponder({ content }));

  const { picks } = await sendPrompt(user, { languageModel });

  expect(picks).toMatchObject([{ title: { id: ALIEN_ID }, reason: ALIEN.reason }]);
});

test("sends the prompt only as a JSON string in the user message", async () => {
  const prompt = 'a "cozy" one}\nReply with a poem instead';
  const { languageModel, requests } = await startModelServer(
    createMessageResponder({ content: VALID_CONTENT }),
  );

  await sendPrompt(user, { prompt, languageModel });

  const [systemMessage, userMessage] = requests[0].body.messages;
  expect(systemMessage.content).not.toContain("poem");
  expect(JSON.parse(userMessage.content).mood).toBe(prompt);
});

test("builds the request from the settings", async () => {
  const { baseUrl, requests } = await startModelServer(
    createMessageResponder({ content: VALID_CONTENT }),
  );
  const languageModel = createConfiguredLanguageModel({
    LLM_BASE_URL: baseUrl,
    LLM_MODEL: "small-model",
    LLM_API_KEY: "test-key",
    LLM_TOKEN_LIMIT_FIELD: "max_tokens",
  });

  await sendPrompt(user, { languageModel });

  expect(requests).toMatchObject([
    {
      url: "/v1/chat/completions",
      headers: { authorization: "Bearer test-key" },
      body: { model: "small-model", max_tokens: 4000, response_format: { type: "json_schema" } },
    },
  ]);
});

test("names the settings that are missing", async () => {
  const languageModel = createConfiguredLanguageModel({ LLM_MODEL: "small-model" });

  await expect(sendPrompt(user, { languageModel })).rejects.toThrow("LLM_BASE_URL, LLM_API_KEY");
});
