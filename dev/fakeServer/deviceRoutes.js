function answerWithNoContent({ reply }) {
  reply.status = 204;
}

/** The fake server sends no push messages, so it keeps no tokens. */
export const deviceRoutes = {
  'PUT /device': { handle: answerWithNoContent },
  'DELETE /device': { handle: answerWithNoContent },
};
