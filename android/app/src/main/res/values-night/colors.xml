<resources>
    <color name="accent">#60A5FA</color>
    <color name="canvas">#040814</color>
</resources>
