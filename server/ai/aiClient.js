class UnfinishedReply extends Error {}

/**
 * AI: `{ask({task, instructions, input}, signal)}`, which gives the model's reply as text. This one talks to any
 * server that speaks OpenAI's chat-completions protocol.
 */
export function createAiClient({ baseUrl, model, apiKey }) {
  let connecting;

  async function connect() {
    const { default: OpenAI } = await import('openai');
    return new OpenAI({
      baseURL: baseUrl,
      // The library insists on a key. A local server needs none, and is then sent no header.
      apiKey: apiKey ?? 'none',
      defaultHeaders: apiKey ? {} : { authorization: null },
      // Left out, these are read from OPENAI_ variables that may be meant for another server.
      adminAPIKey: null,
      organization: null,
      project: null,
      logLevel: 'off',
      maxRetries: 0,
    });
  }

  return {
    async ask({ instructions, input }, signal) {
      const client = await (connecting ??= connect());
      // What users wrote travels apart from the instructions, as JSON.
      const messages = [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(input) },
      ];
      const { choices } = await client.chat.completions.create({ model, messages }, { signal });
      const [{ message, finish_reason: ending }] = choices;
      const isWhole = !message.refusal && ending !== 'length' && ending !== 'content_filter';
      if (!isWhole) throw new UnfinishedReply();
      return message.content;
    },
  };
}
