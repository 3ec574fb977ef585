export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  /** The listener hears nothing afterwards. */
  close(): void;
}

export interface Sockets {
  open(url: string, listener: SocketListener): Socket;
}

export const webSockets: Sockets = {
  open(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => listener.onMessage(event.data);
    socket.onclose = event => listener.onClose(event.code);
    return {
      send: text => socket.send(text),
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  },
};
