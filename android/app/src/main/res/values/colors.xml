<resources>
    <color name="accent">#1E3A8A</color>
    <color name="canvas">#F8FAFC</color>
    <color name="ic_launcher_background">#1E3A8A</color>
</resources>
