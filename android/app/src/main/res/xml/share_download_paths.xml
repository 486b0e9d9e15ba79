<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the file of react-native-share, which serves the whole cache and Downloads. -->
<paths>
    <cache-path
        name="shared"
        path="shared/" />
</paths>
