<resources>
    <color name="page">#10161F</color>
    <color name="primary">#6DB9F7</color>
</resources>
