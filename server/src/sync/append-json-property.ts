/** Serializes a non-empty `object` with one more property, whose value is already JSON text. */
export function appendJsonProperty(object: object, name: string, valueJson: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${name}":${valueJson}}`;
}
