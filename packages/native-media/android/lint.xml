<lint>
    <!-- Media3 marks all of Transformer as unstable. The app pins its version. -->
    <issue id="UnsafeOptInUsageError">
        <option name="opt-in" value="androidx.media3.common.util.UnstableApi" />
    </issue>
</lint>
