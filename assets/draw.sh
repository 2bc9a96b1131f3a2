#!/usr/bin/env bash
# Draws the icons and splash images from mark.svg. Needs Chromium and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

# The window is taller than the picture because Chromium counts its hidden toolbar.
echo "<body style='margin:0'><img src='file://$PWD/mark.svg' width=1024>" >"$work/mark.html"
chromium --headless --no-sandbox --disable-background-networking --hide-scrollbars \
  --user-data-dir="$work/profile" --default-background-color=00000000 --window-size=1024,1280 \
  --screenshot="$work/page.png" "file://$work/mark.html" 2>/dev/null
convert "$work/page.png" -crop 1024x1024+0+0 +repage "$work/mark.png"

# The App Store rejects an icon with transparency.
convert -size 1024x1024 'gradient:#1E6FF5-#1450D5' "$work/mark.png" -composite \
  -alpha off -depth 8 -strip icon.png
convert icon.png \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 228,228' \) \
  -alpha off -compose CopyOpacity -composite -resize 96x96 -depth 8 -strip favicon.png

# Android masks launcher and splash icons to a circle; these sizes stay inside it.
draw_mark() {
  convert "$work/mark.png" -resize "$1" -background none -gravity center -extent 1024x1024 \
    -channel RGB -fill "$2" -colorize 100 +channel -strip "PNG32:$3"
}
draw_mark 60% '#FFFFFF' adaptive-icon.png
draw_mark 90% '#1450D5' splash-light.png
draw_mark 90% '#76A8F9' splash-dark.png
