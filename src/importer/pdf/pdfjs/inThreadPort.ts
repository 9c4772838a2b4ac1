interface Message {
  chunk?: object;
}

type MessageListener = (event: {data: Message}) => void;

/**
 * Connects the two halves of pdf.js on one thread. Messages pass by reference, since cloning
 * would copy the whole file. Each half ignores the messages that are addressed to the other.
 */
export function createInThreadPort() {
  const listeners: MessageListener[] = [];
  return {
    addEventListener(_type: 'message', listener: MessageListener): void {
      listeners.push(listener);
    },
    postMessage(message: Message): void {
      // The worker half reassigns the fields of a text chunk right after posting it.
      const data = message.chunk ? {...message, chunk: {...message.chunk}} : message;
      void Promise.resolve().then(() => listeners.forEach(listener => listener({data})));
    },
  };
}
