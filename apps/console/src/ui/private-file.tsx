import { Button, Image, Modal, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode, useCallback } from 'react';
import { Loaded } from './states.tsx';

interface PrivateImageProps {
  /** Names the image in the cache. */
  id: string;
  alt: string;
  load: () => Promise<Blob>;
  height?: number;
}

/** An image that needs the sign-in. It is read once while on screen, since the server may log each look. */
export function PrivateImage({ id, alt, load, height = 220 }: PrivateImageProps): ReactNode {
  const [isLarge, { open, close }] = useDisclosure();
  const query = useQuery({ queryKey: ['file', id], queryFn: load, staleTime: Infinity, gcTime: 0 });
  const { data: blob } = query;
  const show = useCallback(
    (image: HTMLImageElement | null) => {
      if (!image || !blob) return;
      const url = (image.src = URL.createObjectURL(blob));
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );

  return (
    <Loaded query={query}>
      {() => (
        <>
          <UnstyledButton onClick={open} w="fit-content" style={{ cursor: 'zoom-in' }}>
            <Image ref={show} alt={alt} h={height} w="auto" maw="100%" fit="contain" radius={8} />
          </UnstyledButton>
          <Modal opened={isLarge} onClose={close} title={alt} size="auto">
            <Image ref={show} alt={alt} mah="78vh" fit="contain" />
          </Modal>
        </>
      )}
    </Loaded>
  );
}

/** Saves a file that needs the sign-in. */
export function DownloadButton({
  label,
  fileName,
  load,
}: {
  label: string;
  /** A function, where the name depends on the file's type. */
  fileName: string | ((file: Blob) => string);
  load: () => Promise<Blob>;
}): ReactNode {
  const download = useMutation({
    mutationFn: load,
    onError: ({ message }) => notifications.show({ color: 'red', message }),
    onSuccess: (blob) => saveFile(blob, typeof fileName === 'string' ? fileName : fileName(blob)),
  });
  return (
    <Button
      variant="default"
      size="xs"
      leftSection={<Download size={14} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label}
    </Button>
  );
}

export function saveFile(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
