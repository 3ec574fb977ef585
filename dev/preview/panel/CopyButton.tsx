export function CopyButton({ text }: { text: string }) {
  return (
    <button
      className="link"
      title="Copy"
      onClick={() => navigator.clipboard.writeText(text)}
    >
      {text}
    </button>
  );
}
