/** Returns the subjects of the messages sent to `email`, newest first. */
export const listMailSubjects = async (server, email) =>
  (await server.mailTo(email)).map(({ subject }) => subject);

/** Requests a sign-in code for `email`, and returns the code that was mailed. */
export async function requestSignInCode(server, email) {
  await server.visitor.post('/auth/request', { email });
  const [latestMail] = await server.mailTo(email);
  return /\d{6}/.exec(latestMail.text)[0];
}
