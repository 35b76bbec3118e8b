import type { PhotoPurpose } from '@naira/contract';
import { MINUTE_MS } from '@naira/rules';
import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { Image, Platform, View } from 'react-native';
import { api, messageOf, uploadPhoto } from '../api';
import { dataUriOf } from '../device/data-uri';
import type { Photo, PhotoSource } from '../device/photo-types';
import { openAppSettings, pickPhoto } from '../device/photos';
import { Button } from './button';
import { Field, FieldBox, type Labelled } from './forms/field';
import type { FieldProps } from './forms/use-form';
import { Icon, IconTile } from './icon';
import { Row } from './layout';
import { useConfirm, usePresent } from './prompts';
import { ListRow } from './rows';
import { SheetFrame } from './sheet';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

/** Gets a photo, asking from where unless told. If access was denied, it explains and links to settings. */
export function usePhotoPicker(): (source?: PhotoSource) => Promise<Photo | undefined> {
  const present = usePresent();
  const confirm = useConfirm();
  const askSource = async (): Promise<PhotoSource | undefined> =>
    // A browser's own chooser offers both.
    Platform.OS === 'web'
      ? 'library'
      : present<PhotoSource>((close) => (
          <SheetFrame title="Add a photo" onClose={() => close()}>
            <ListRow icon={Camera} title="Take a photo" onPress={() => close('camera')} />
            <ListRow icon={ImageIcon} title="Choose from your photos" onPress={() => close('library')} />
          </SheetFrame>
        ));

  return async (wanted) => {
    const source = wanted ?? (await askSource());
    const choice = source ? await pickPhoto(source) : 'cancelled';
    if (typeof choice === 'object') return choice;
    const what = source === 'library' ? 'photos' : 'camera';
    const opensSettings =
      choice === 'denied' &&
      (await confirm({
        title: `Allow access to your ${what}`,
        message: `Naira Wallet is not allowed to use your ${what}. Turn it on in Settings, then come back and try again.`,
        action: 'Open settings',
        cancel: 'Not now',
      }));
    if (opensSettings) await openAppSettings();
    return undefined;
  };
}

interface PictureProps {
  /** A photo on the phone, or the id of an upload. */
  source: Photo | string;
  label: string;
  width: number;
  height?: number;
  /** Fits all of it in the frame, with nothing cropped. */
  isWhole?: boolean;
}

export function Picture({ source, label, width, height = width, isWhole }: PictureProps): ReactNode {
  const id = typeof source === 'string' ? source : '';
  const upload = useQuery({
    queryKey: ['picture', id],
    queryFn: async () => dataUriOf(await api('GET /v1/uploads/:id', { params: { id } })),
    enabled: id !== '',
    staleTime: 'static',
    gcTime: 5 * MINUTE_MS,
  });
  const uri = typeof source === 'string' ? upload.data : source.uri;
  const frame = { width, height, borderRadius: RADIUS.field, backgroundColor: useColors().inset };
  if (uri)
    return (
      <Image source={{ uri }} aria-label={label} resizeMode={isWhole ? 'contain' : 'cover'} style={frame} />
    );
  return (
    <View role="img" aria-label={label} style={[frame, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon icon={ImageIcon} color="secondary" />
    </View>
  );
}

/** Picks and uploads a photo. Its value is the upload's id, or `''`. A failed upload can be sent again. */
export function PhotoField({
  label,
  hint,
  error,
  value,
  onChange,
  purpose,
}: FieldProps<string> & Labelled & { purpose: PhotoPurpose }): ReactNode {
  const pick = usePhotoPicker();
  const [unsent, setUnsent] = useState<{ photo: Photo; reason: string }>();
  const shown = unsent?.photo ?? value;
  const verb = shown ? 'Change' : 'Add';

  async function upload(photo: Photo | undefined): Promise<void> {
    if (!photo) return;
    try {
      onChange(await uploadPhoto(photo, purpose));
      setUnsent(undefined);
    } catch (failure) {
      setUnsent({ photo, reason: `Not uploaded. ${messageOf(failure)}` });
    }
  }

  return (
    <Field hint={hint} error={unsent?.reason ?? error}>
      <FieldBox hasError={Boolean(unsent ?? error)}>
        <Row padding="sm" wrap>
          {shown ? (
            <Picture source={shown} label={label} width={56} />
          ) : (
            <IconTile icon={Camera} size={56} tone="neutral" />
          )}
          <Text variant="strong" grow>
            {label}
          </Text>
          <Button
            label={verb}
            spokenLabel={`${verb} ${label}`}
            variant="secondary"
            isSmall
            needsNetwork
            onPress={async () => upload(await pick(purpose === 'selfie' ? 'selfie' : undefined))}
          />
          {unsent && (
            <Button
              label="Retry"
              spokenLabel={`Retry ${label}`}
              isSmall
              needsNetwork
              onPress={() => upload(unsent.photo)}
            />
          )}
        </Row>
      </FieldBox>
    </Field>
  );
}
