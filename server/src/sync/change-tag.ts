/** A device's position in the user's change sequence. Devices treat its text form as opaque. */
interface ChangeTag {
  epoch: string;
  changeNumber: number;
}

export function formatChangeTag({ epoch, changeNumber }: ChangeTag): string {
  return `${epoch}.${changeNumber}`;
}

export function parseChangeTag(tag: string): ChangeTag {
  const [epoch = '', changeNumber] = tag.split('.');
  return { epoch, changeNumber: Number(changeNumber) };
}
