<resources>
    <!-- The Night background, so that no theme starts with a light flash. -->
    <color name="launch_background">#161311</color>
    <!-- Text selection handles. Visible in all three themes. -->
    <color name="accent">#BF6630</color>
</resources>
