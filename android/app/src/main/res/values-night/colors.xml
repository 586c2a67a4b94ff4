<resources>
    <color name="launch">#06121f</color>
</resources>
