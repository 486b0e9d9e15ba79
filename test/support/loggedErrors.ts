/** Permits logged errors in the current test, and returns the array that receives them. */
export function captureLoggedErrors() {
  const messages: string[] = []
  jest.mocked(console.error).mockImplementation((message) => messages.push(String(message)))
  return messages
}
