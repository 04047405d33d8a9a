/** Rejects with the body of an error response, which the dev bank writes as plain text. */
export async function postJson<Result>(url: string, body: object = {}): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.text()) || `POST ${url} returned ${response.status}`);
  }
  return (await response.json()) as Result;
}
