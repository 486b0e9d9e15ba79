<?xml version="1.0" encoding="utf-8"?>
<!--
    JavaScript loads the sounds by name, which resource shrinking cannot see. The file is not named
    keep.xml because React Native's bundle task generates a resource with that name.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*" />
