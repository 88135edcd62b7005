import { useEffect, useEffectEvent, useState } from 'react';

/** Creates a resource once per mount. Returns null until then; a failure goes to the error boundary. */
export function useAsyncResource<Resource>(
  createResource: () => Promise<Resource>,
): Resource | null {
  const [result, setResult] = useState<{ resource: Resource } | { error: unknown } | null>(null);
  const startCreation = useEffectEvent(createResource);

  useEffect(() => {
    startCreation().then(
      (resource) => setResult({ resource }),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  if (result && 'error' in result) throw result.error;
  return result?.resource ?? null;
}
