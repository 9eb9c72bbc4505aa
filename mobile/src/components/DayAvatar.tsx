import { Avatar } from './Avatar';

export function DayAvatar({ date }: { date: string }) {
  return <Avatar tone="neutral" text={String(Number(date.slice(-2)))} />;
}
