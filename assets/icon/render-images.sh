#!/bin/sh
# Renders the native projects' PNG files from the SVG files in this directory.
# Requires rsvg-convert and ImageMagick. Android's vector drawables are maintained separately.
set -eu
cd "$(dirname "$0")"

ios_assets=../../ios/KafkaCapacityPlanner/Images.xcassets
android_resources=../../android/app/src/main/res

# App Store Connect rejects an icon with an alpha channel.
rsvg-convert --width 1024 app-icon.svg |
  convert - -strip "PNG24:$ios_assets/AppIcon.appiconset/app-icon.png"

for theme in light dark; do
  for scale in 2 3; do
    rsvg-convert --width $((112 * scale)) "launch-mark-$theme.svg" \
      --output "$ios_assets/LaunchMark.imageset/launch-mark-$theme@${scale}x.png"
  done
done

# Android 7 has no adaptive icons, so these images include the rounded corners and the margin.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  rsvg-convert --width 880 app-icon.svg |
    convert -size 880x880 xc:none -draw 'roundrectangle 0,0 879,879 190,190' - \
      -compose SrcIn -composite -compose Over -bordercolor none -border 40 \
      -resize "${density_and_size#*:}" -strip \
      "PNG32:$android_resources/mipmap-${density_and_size%:*}/ic_launcher.png"
done
