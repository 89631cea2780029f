import {Gradient} from '@components/native/Gradient';
import {useColors} from '@theme';
import type {ComponentClass, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Shimmer from 'react-native-shimmer-placeholder';

// The library's types ask for a class, though it renders any component.
const LinearGradient = Gradient as unknown as ComponentClass;

export function Skeleton({width, height = 16}: {width: number; height?: number}): ReactElement {
  const {sunken, line} = useColors();
  return (
    <Shimmer
      LinearGradient={LinearGradient}
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[sunken, line, sunken]}
      style={{borderRadius: width === height ? height / 2 : 6}}
    />
  );
}

export function SkeletonRows({count = 4}: {count?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2">
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3">
          <Skeleton width={44} height={44} />
          <View className="gap-2">
            <Skeleton width={160} />
            <Skeleton width={100} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}
