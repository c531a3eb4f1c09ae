<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand_ground">#101418</color>
    <color name="brand_sky">#7DD3FC</color>
    <color name="window_background">#F3F6F9</color>
</resources>
