import { MAX_PHOTOS } from '@toptan/contract/listing';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import type { PhotoDraft } from '@/hooks/usePhotoDraft';
import { pickPhotos, type PhotoSource } from '@/lib/photo-picker';

const SOURCE_ICONS = { camera: 'camera', library: 'image' } as const;

function PhotoSlot(props: { number: number; onRemove: () => void; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="h-28 w-28 justify-end bg-wash">
      {props.children}
      <GlyphButton
        icon="x"
        fill="paper"
        label={t('listing.removePhoto', { number: props.number })}
        onPress={props.onRemove}
        className="absolute right-0.5 top-0.5"
      />
    </View>
  );
}

export function PhotoField({ photos }: { photos: PhotoDraft }): ReactNode {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<PhotoSource | 'failed'>();
  const count = photos.kept.length + photos.waiting.length;

  async function pick(source: PhotoSource): Promise<void> {
    setTrouble(undefined);
    const picked = await pickPhotos(source, MAX_PHOTOS - count).catch(() => undefined);
    if (Array.isArray(picked)) photos.add(picked);
    else setTrouble(picked === 'denied' ? source : 'failed');
  }

  return (
    <Section
      title={t('listing.photos')}
      aside={<AppText variant="small" tone="quiet">{`${count} / ${MAX_PHOTOS}`}</AppText>}
    >
      {count > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.kept.map(({ name, thumbnail }, at) => (
            <PhotoSlot key={name} number={at + 1} onRemove={() => photos.dropKept(name)}>
              <ProductPicture photo={thumbnail} />
            </PhotoSlot>
          ))}
          {photos.waiting.map((photo, at) => (
            <PhotoSlot
              key={`${at} ${photo.uri}`}
              number={photos.kept.length + at + 1}
              onRemove={() => photos.dropWaiting(photo)}
            >
              <Image source={photo.uri} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
              {photo === photos.refused && <Tag kind="solid" label={t('listing.photoRefused')} />}
            </PhotoSlot>
          ))}
        </View>
      )}
      <View className="flex-row gap-3">
        {(['camera', 'library'] as const).map((source) => (
          <ActionButton
            key={source}
            compact
            kind="outline"
            icon={SOURCE_ICONS[source]}
            label={t(`listing.source.${source}`)}
            disabled={count >= MAX_PHOTOS}
            onPress={() => pick(source)}
            className="flex-1"
          />
        ))}
      </View>
      {trouble === 'failed' && <Notice kind="error" text={t('listing.pickFailed')} />}
      {trouble && trouble !== 'failed' && (
        <Notice
          text={t(`listing.denied.${trouble}`)}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </Section>
  );
}
