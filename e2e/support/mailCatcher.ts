import { expect } from "@playwright/test";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export async function startMailCatcher() {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html }) => {
        const to = session.envelope.rcptTo[0].address;
        messages.push({ to, subject, text, html, link: text.match(/https?:\/\/\S+/)?.[0] });
        callback();
      }, callback);
    },
  });
  // A server that is killed at the end of a test resets its open connections.
  smtpServer.on("error", () => undefined);
  await new Promise((resolve) => smtpServer.listen(0, "127.0.0.1", resolve));

  return {
    port: smtpServer.server.address().port,
    /** Resolves to the newest message for recipient whose subject matches. */
    async waitForMail(recipient, subjectPattern = /./) {
      const findMessage = () =>
        messages.findLast(({ to, subject }) => to === recipient && subjectPattern.test(subject));
      await expect.poll(findMessage, { message: `mail for recipient=${recipient}` }).toBeDefined();
      return findMessage();
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
